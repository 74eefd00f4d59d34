import {
  newLocationBarSchema,
  siteRuleEndpoints,
  type LocationBar,
  type SiteRules,
} from '@rotaloom/core/contract/siteRules';
import { getLocalDate } from '@rotaloom/core/rules/time';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  DetailRow,
  QueryView,
  Section,
  SelectField,
  Text,
  TextField,
} from '@/components/common';
import { ReasonQuote } from '@/components/documents/ReasonQuote';
import { ConfirmDialog, FormSheet } from '@/components/modals';
import {
  useAllPages,
  useApiForm,
  useApiMutation,
  useDisclosure,
  useHasAccess,
  useMembership,
} from '@/hooks';
import { useMemberPicker } from '@/hooks/usePickers';
import { formatDate } from '@/utils/format';

function NewBarSheet({
  rules,
  bars,
  onClose,
}: {
  rules: SiteRules;
  bars: readonly LocationBar[];
  onClose: () => void;
}): ReactNode {
  const memberPicker = useMemberPicker(
    useHasAccess('admin') ? {} : { role: 'worker' },
    (memberId) =>
      bars.some((bar) => bar.memberId === memberId)
        ? 'Already barred'
        : undefined,
  );
  const createBar = useApiMutation(siteRuleEndpoints.createBar, {
    successMessage: 'Worker barred',
  });
  const form = useApiForm({
    schema: newLocationBarSchema,
    defaultValues: { memberId: '', reason: '' },
    onSubmit: (body) =>
      createBar
        .mutateAsync({ params: { id: rules.locationId }, body })
        .then(onClose),
  });
  return (
    <FormSheet
      title="Bar a worker"
      subtitle={`From every shift at ${rules.locationName}`}
      form={form}
      submitLabel="Bar"
      destructive
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="memberId"
        label="Worker"
        hint="Their coming shifts here are cancelled. They are not told why."
        {...memberPicker}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Only managers see this."
        multiline
      />
    </FormSheet>
  );
}

function BarCard({ bar }: { bar: LocationBar }): ReactNode {
  const { timeZone } = useMembership();
  const dialog = useDisclosure();
  const deleteBar = useApiMutation(siteRuleEndpoints.deleteBar, {
    successMessage: 'Bar lifted',
  });
  return (
    <Card
      tone="danger"
      title={bar.memberName}
      actions={
        <Button
          label="Lift bar"
          accessibilityLabel={`Lift bar on ${bar.memberName}`}
          variant="secondary"
          size="small"
          onPress={dialog.open}
        />
      }
    >
      <ReasonQuote reason={bar.reason} />
      <DetailRow
        icon="calendar"
        text={`Since ${formatDate(getLocalDate(bar.createdAt, timeZone))}`}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title="Lift this bar?"
          message={`${bar.memberName} can be given shifts here again.`}
          confirmLabel="Lift bar"
          onConfirm={() => deleteBar.mutateAsync({ params: { id: bar.id } })}
          onClose={dialog.close}
        />
      )}
    </Card>
  );
}

export function LocationBars({ rules }: { rules: SiteRules }): ReactNode {
  const sheet = useDisclosure();
  const bars = useAllPages(siteRuleEndpoints.listBars, {
    params: { id: rules.locationId },
  });
  return (
    <Section title="Barred workers">
      <QueryView query={bars}>
        {(items) =>
          items.length > 0 ? (
            items.map((bar) => <BarCard key={bar.id} bar={bar} />)
          ) : (
            <Text color="muted">Nobody is barred from this location.</Text>
          )
        }
      </QueryView>
      <Button
        label="Bar a worker"
        icon="slash"
        variant="dangerTinted"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <NewBarSheet
          rules={rules}
          bars={bars.data ?? []}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
