import {
  RUN_ENDPOINTS_BY_KIND,
  type RunPreview,
} from '@rotaloom/core/contract/payRuns';
import type { RunKind } from '@rotaloom/core/rules/settlement';
import type { DateRange } from '@rotaloom/core/rules/time';
import { describeCount, describeDate } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FormError,
  Grid,
  Notice,
  Pill,
  PillRow,
  QueryView,
  Switch,
  Text,
} from '@/components/common';
import { FormSheet } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useMembership,
} from '@/hooks';
import { getToday } from '@/utils/format';
import { listPresetOptions, resolvePreset } from '@/utils/periods';
import { RUN_TEXT } from './runText';
import { RunTotalsCard } from './RunTotalsCard';
import { RunWarnings } from './RunWarnings';

const PERIOD_OPTIONS = listPresetOptions(['lastWeek', 'thisWeek', 'lastMonth']);

interface NewRunSheetProps {
  kind: RunKind;
  /** Defaults to last week. */
  initialPeriod?: DateRange;
  onCreated: (runId: string) => void;
  onClose: () => void;
}

export function NewRunSheet({
  kind,
  initialPeriod,
  onCreated,
  onClose,
}: NewRunSheetProps): ReactNode {
  const endpoints = RUN_ENDPOINTS_BY_KIND[kind];
  const { navigate } = useAppNavigation();
  const today = getToday(useMembership().timeZone);
  const createRun = useApiMutation(endpoints.create);
  const [includesBacklog, setIncludesBacklog] = useState(true);
  const form = useApiForm({
    schema: endpoints.create.body,
    defaultValues: initialPeriod ?? resolvePreset('lastWeek', today),
    onSubmit: (chosenPeriod): Promise<void> =>
      createRun
        .mutateAsync({ body: extendPeriod(chosenPeriod) })
        .then(({ id }) => onCreated(id)),
  });
  const { data: period, error: periodError } = endpoints.create.body.safeParse(
    useWatch({ control: form.control }),
  );
  const backlog = useApiQuery(
    endpoints.preview,
    period ? { query: period } : null,
  ).data?.backlog;
  const previewQuery = useApiQuery(
    endpoints.preview,
    period ? { query: extendPeriod(period) } : null,
  );

  /** Hours approved after their own period's run would otherwise never be taken. */
  function extendPeriod({ from, to }: DateRange): DateRange {
    return { from: includesBacklog ? (backlog?.from ?? from) : from, to };
  }

  function openRepricing(): void {
    onClose();
    navigate('Reprice', period && extendPeriod(period));
  }

  function renderPreview(preview: RunPreview): ReactNode {
    return (
      <>
        {preview.accountCount > 0 ? (
          <RunTotalsCard kind={kind} totals={preview} />
        ) : (
          <Notice
            tone="info"
            message={`There are no approved hours left to ${kind} in this period.`}
          />
        )}
        <RunWarnings kind={kind} preview={preview} onReprice={openRepricing} />
      </>
    );
  }

  return (
    <FormSheet
      title={RUN_TEXT[kind].newTitle}
      subtitle="A run cannot be undone."
      form={form}
      submitLabel="Lock hours"
      submitDisabled={!previewQuery.data?.accountCount}
      onClose={onClose}
    >
      <PillRow>
        {PERIOD_OPTIONS.map(({ value, label }) => {
          const { from, to } = resolvePreset(value, today);
          return (
            <Pill
              key={value}
              label={label}
              selected={period?.from === from && period.to === to}
              onPress={() => form.reset({ from, to })}
            />
          );
        })}
      </PillRow>
      <Grid columns={2}>
        <DateField control={form.control} name="from" label="First day" />
        <DateField control={form.control} name="to" label="Last day" />
      </Grid>
      <FormError message={periodError?.issues[0]?.message} />
      {backlog?.from && (
        <Switch
          label={`Include ${describeCount(backlog.count, 'earlier timesheet')}`}
          hint={`Approved hours from ${describeDate(backlog.from)} onward that are in no run yet.`}
          value={includesBacklog}
          onChange={setIncludesBacklog}
        />
      )}
      {period && <QueryView query={previewQuery}>{renderPreview}</QueryView>}
      <Text variant="caption" color="muted">
        A later correction becomes an adjustment in the next run.
      </Text>
    </FormSheet>
  );
}
