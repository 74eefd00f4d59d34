import { memberEndpoints, type Member } from '@rotaloom/core/contract/members';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  Avatar,
  Card,
  DetailRow,
  FormCard,
  FormScreen,
  MenuGroup,
  MenuRow,
  QueryScreen,
  Text,
} from '@/components/common';
import { ContactFields, WorkFields } from '@/components/people/MemberFields';
import { useMemberForm } from '@/components/people/useMemberForm';
import { WorkSummary } from '@/components/people/WorkSummary';
import { useApiQuery, useAppNavigation, useMembership } from '@/hooks';

const TITLE = 'My profile';

function ProfileForm({ member }: { member: Member }): ReactNode {
  const { name: organisationName } = useMembership();
  const { goBack, navigate } = useAppNavigation();
  const form = useMemberForm(member, goBack);
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Card
        title={member.displayName}
        leading={<Avatar name={member.displayName} size="large" />}
      >
        <DetailRow
          icon="briefcase"
          text={`${ROLE_LABELS[member.role]} at ${organisationName}`}
        />
        <DetailRow icon="mail" text={member.email ?? ''} />
      </Card>
      <FormProvider {...form}>
        <FormCard title="About you">
          <ContactFields />
        </FormCard>
        <MenuGroup>
          <MenuRow
            title="Availability"
            subtitle="Times when you cannot work"
            icon="clock"
            onPress={() => navigate('Availability')}
          />
        </MenuGroup>
        {member.role === 'admin' ? (
          <FormCard title="If you work shifts yourself">
            <WorkFields member={member} />
          </FormCard>
        ) : (
          <>
            <WorkSummary member={member} />
            <Text color="muted" className="px-1">
              To change your e-mail address or work details, ask the office.
            </Text>
          </>
        )}
      </FormProvider>
    </FormScreen>
  );
}

export function ProfileScreen(): ReactNode {
  const { memberId } = useMembership();
  const member = useApiQuery(memberEndpoints.get, { params: { id: memberId } });
  return (
    <QueryScreen title={TITLE} query={member}>
      {(data) => <ProfileForm member={data} />}
    </QueryScreen>
  );
}
