import {
  payCodeEndpoints,
  type PayCodes,
} from '@rotaloom/core/contract/payRuns';
import { LINE_KINDS, type LineKind } from '@rotaloom/core/rules/pricing';
import type { ReactNode } from 'react';
import {
  FormCard,
  FormScreen,
  QueryScreen,
  Text,
  TextField,
} from '@/components/common';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useEditBaseline,
} from '@/hooks';

const TITLE = 'Pay codes';
const LINE_LABELS: Record<LineKind, string> = {
  basic: 'Basic hours',
  uplift: 'Hours with an uplift',
  shift: 'Pay per shift',
  overtime: 'Overtime',
  holiday: 'Holiday pay',
};

function PayCodesForm({ payCodes }: { payCodes: PayCodes }): ReactNode {
  const updatePayCodes = useApiMutation(payCodeEndpoints.update, {
    successMessage: 'Pay codes saved',
  });
  const { goBack } = useAppNavigation();
  const pickChanges = useEditBaseline(payCodes);
  const form = useApiForm({
    schema: payCodeEndpoints.update.body,
    defaultValues: payCodes,
    onSubmit: (values) =>
      updatePayCodes.mutateAsync({ body: pickChanges(values) }).then(goBack),
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Text color="muted">
        The code your payroll package uses for each kind of pay. Sage calls it
        the payment reference. Runs already made keep their codes.
      </Text>
      <FormCard>
        {LINE_KINDS.map((kind) => (
          <TextField
            key={kind}
            control={form.control}
            name={kind}
            label={LINE_LABELS[kind]}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        ))}
      </FormCard>
    </FormScreen>
  );
}

export function PayCodesScreen(): ReactNode {
  const query = useApiQuery(payCodeEndpoints.get, {});
  return (
    <QueryScreen title={TITLE} query={query}>
      {(payCodes) => <PayCodesForm payCodes={payCodes} />}
    </QueryScreen>
  );
}
