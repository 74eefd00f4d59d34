import {
  organisationEndpoints,
  REOPEN_WINDOW_DAYS,
} from '@rotaloom/core/contract/organisations';
import { addDays } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import {
  Card,
  DetailRow,
  FormCard,
  FormScreen,
  TextField,
} from '@/components/common';
import { FullExportCard } from '@/components/exports/ArchiveCards';
import { useApiForm, useApiMutation, useMembership } from '@/hooks';
import { formatDate, getToday } from '@/utils/format';

export function CloseOrganisationScreen(): ReactNode {
  const { name, timeZone } = useMembership();
  const close = useApiMutation(organisationEndpoints.close, {
    successMessage: `${name} is closed`,
  });
  const form = useApiForm({
    schema: organisationEndpoints.close.body,
    defaultValues: { name: '' },
    onSubmit: (body) => close.mutateAsync({ body }),
  });
  const erasureDate = formatDate(
    addDays(getToday(timeZone), REOPEN_WINDOW_DAYS),
  );

  return (
    <FormScreen
      title="Close organisation"
      form={form}
      submitLabel="Close organisation"
      destructive
    >
      <Card tone="danger" title={`When you close ${name}`}>
        <DetailRow icon="users" text="Everyone loses access at once." />
        <DetailRow
          icon="rotate-ccw"
          text={`For ${REOPEN_WINDOW_DAYS} days, any Admin can reopen it from their list of organisations.`}
        />
        <DetailRow
          icon="trash-2"
          text={`On ${erasureDate}, its people, rotas, documents and pay records are erased for good.`}
        />
      </Card>
      <FullExportCard />
      <FormCard>
        <TextField
          control={form.control}
          name="name"
          label="Organisation name"
          hint={`Type “${name}” to confirm.`}
          kind="name"
        />
      </FormCard>
    </FormScreen>
  );
}
