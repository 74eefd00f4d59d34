import { dateSchema } from '@rotaloom/core/contract/fields';
import { repricingEndpoints } from '@rotaloom/core/contract/repricing';
import { addDays, getWeekStart } from '@rotaloom/core/rules/time';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  DateField,
  FormError,
  Grid,
  QueryView,
  Screen,
  SelectField,
  Text,
} from '@/components/common';
import { ReasonDialog } from '@/components/modals';
import { RepricingPreview } from '@/components/rates/RepricingPreview';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useDisclosure,
  useMembership,
  useRouteParams,
  useToast,
} from '@/hooks';
import { useJobPicker, useLocationPicker } from '@/hooks/usePickers';
import { getToday } from '@/utils/format';

const DEFAULT_WEEKS_BACK = 1;
const DEFAULT_WEEKS_AHEAD = 8;
const scopeSchema = repricingEndpoints.preview.query;

export function RepriceScreen(): ReactNode {
  const weekStart = getWeekStart(getToday(useMembership().timeZone));
  const params = useRouteParams<'Reprice'>();
  const jobPicker = useJobPicker();
  const locationPicker = useLocationPicker();
  const reasonDialog = useDisclosure();
  const { showToast } = useToast();
  const applyRepricing = useApiMutation(repricingEndpoints.apply);
  const { control, submit } = useApiForm({
    schema: scopeSchema,
    defaultValues: {
      from:
        dateSchema.safeParse(params?.from).data ??
        addDays(weekStart, -7 * DEFAULT_WEEKS_BACK),
      to:
        dateSchema.safeParse(params?.to).data ??
        addDays(weekStart, 7 * DEFAULT_WEEKS_AHEAD + 6),
      jobId: params?.jobId,
    },
    onSubmit: reasonDialog.open,
  });
  const { data: scope, error } = scopeSchema.safeParse(useWatch({ control }));
  const preview = useApiQuery(
    repricingEndpoints.preview,
    scope ? { query: scope } : null,
  );
  const { assignmentCount = 0, workerCount = 0 } = preview.data ?? {};
  const actionLabel = `Reprice ${describeCount(assignmentCount, 'shift')}`;

  return (
    <Screen
      title="Reprice shifts"
      width="narrow"
      footer={
        assignmentCount > 0 && <Button label={actionLabel} onPress={submit} />
      }
    >
      <Text color="muted">
        An accepted shift keeps the rates it had then. Repricing gives it
        today’s rates and uplifts. Pay that has gone to payroll never changes.
      </Text>

      <Grid columns={2}>
        <DateField control={control} name="from" label="First day" />
        <DateField control={control} name="to" label="Last day" />
      </Grid>
      <FormError message={error?.issues[0]?.message} />
      <SelectField
        control={control}
        name="jobId"
        label="Job"
        placeholder="All jobs"
        clearable
        {...jobPicker}
      />
      <SelectField
        control={control}
        name="locationId"
        label="Location"
        placeholder="All locations"
        clearable
        {...locationPicker}
      />

      {scope && (
        <QueryView query={preview}>
          {(repricing) => <RepricingPreview repricing={repricing} />}
        </QueryView>
      )}
      {scope && reasonDialog.isOpen && (
        <ReasonDialog
          title={`${actionLabel}?`}
          message={
            workerCount > 0
              ? `We will tell ${describeCount(workerCount, 'worker')} their new pay and your reason.`
              : 'Only charges change, so no worker is told.'
          }
          placeholder="April pay rise"
          confirmLabel="Reprice"
          onConfirm={async (reason) => {
            const result = await applyRepricing.mutateAsync({
              body: { ...scope, reason },
            });
            showToast(
              `${describeCount(result.assignmentCount, 'shift')} repriced`,
            );
          }}
          onClose={reasonDialog.close}
        />
      )}
    </Screen>
  );
}
