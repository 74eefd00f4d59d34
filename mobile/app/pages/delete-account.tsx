import { accountEndpoints } from '@rotaloom/core/contract/account';
import type { Membership } from '@rotaloom/core/contract/organisations';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  DetailRow,
  QueryView,
  Screen,
  Text,
} from '@/components/common';
import { PersonalDataCard } from '@/components/exports/ArchiveCards';
import { ConfirmDialog } from '@/components/modals';
import {
  isAccessible,
  useOrganisations,
} from '@/contexts/OrganisationsContext';
import { useApiMutation, useAuth, useDisclosure, useSession } from '@/hooks';

function RetentionCard({ membership }: { membership: Membership }): ReactNode {
  return (
    <Card tone="warning" title={`Kept by ${membership.name}`}>
      <Text color="muted">
        An agency must keep evidence by law. It is erased when these periods
        end.
      </Text>
      <DetailRow
        icon="file-text"
        text={`Your approved documents, for ${describeCount(membership.fileRetentionYears, 'year')}. Only Admins can open them.`}
      />
      <DetailRow
        icon="clock"
        text={`Your name and payroll ID on shifts you worked, for ${describeCount(membership.nameRetentionYears, 'year')}.`}
      />
    </Card>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { email } = useSession();
  const { signOut } = useAuth();
  const { memberships } = useOrganisations();
  const dialog = useDisclosure();
  const deleteAccount = useApiMutation(accountEndpoints.delete, {
    successMessage: 'Your account has been deleted',
  });

  return (
    <Screen
      title="Delete account"
      subtitle={email}
      width="narrow"
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          onPress={dialog.open}
        />
      }
    >
      <Card tone="danger" title="Straight away">
        <DetailRow
          icon="log-out"
          text="You leave every organisation. Your future shifts and swaps are cancelled, and your managers are told."
        />
        <DetailRow
          icon="trash-2"
          text="Your sign-in, e-mail address, phone number, notifications and unapproved files are erased."
        />
      </Card>
      <QueryView query={memberships}>
        {(items) =>
          items
            .filter(isAccessible)
            .map((membership) => (
              <RetentionCard key={membership.id} membership={membership} />
            ))
        }
      </QueryView>
      <Text color="muted" className="px-1">
        An organisation that you have already left keeps your approved
        documents, and your name on worked shifts, for its own legal period.
      </Text>
      <PersonalDataCard />
      {dialog.isOpen && (
        <ConfirmDialog
          title="Delete your account?"
          message="This cannot be undone."
          confirmLabel="Delete"
          destructive
          onConfirm={() => deleteAccount.mutateAsync({}).then(signOut)}
          onClose={dialog.close}
        />
      )}
    </Screen>
  );
}
