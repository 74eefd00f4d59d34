import { memberEndpoints } from '@rotaloom/core/contract/members';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Checkbox, FormCard, FormScreen } from '@/components/common';
import {
  ContactFields,
  EmailField,
  RoleField,
  WorkFields,
} from '@/components/people/MemberFields';
import {
  useApiForm,
  useApiMutation,
  useAppNavigation,
  useToast,
} from '@/hooks';

const PERSONAL_FIELDS = ['email', 'displayName', 'phone'] as const;

export function InvitePersonScreen(): ReactNode {
  const { goBack } = useAppNavigation();
  const { showToast } = useToast();
  const [invitesAnother, setInvitesAnother] = useState(false);
  const invite = useApiMutation(memberEndpoints.invite);
  const form = useApiForm({
    schema: memberEndpoints.invite.body,
    defaultValues: {
      email: '',
      displayName: '',
      phone: '',
      role: 'worker',
      jobIds: [],
      locationIds: [],
    },
    async onSubmit(body) {
      await invite.mutateAsync({ body });
      showToast(`Invitation sent to ${body.email}`);
      if (invitesAnother)
        for (const field of PERSONAL_FIELDS) form.setValue(field, '');
      else goBack();
    },
  });

  return (
    <FormScreen title="Invite" form={form} submitLabel="Send invitation">
      <FormProvider {...form}>
        <FormCard title="Who">
          <EmailField hint="They sign in with this address. No password is needed." />
          <ContactFields />
        </FormCard>
        <FormCard title="Their work">
          <RoleField />
          <WorkFields />
        </FormCard>
      </FormProvider>
      <Checkbox
        label="Invite someone else next"
        hint="Keeps the role, jobs and locations."
        value={invitesAnother}
        onChange={setInvitesAnother}
      />
    </FormScreen>
  );
}
