import { clientEndpoints, type Client } from '@rotaloom/core/contract/clients';
import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import {
  buildJobTree,
  listJobAndAncestors,
} from '@rotaloom/core/rules/jobTree';
import { compareMoney } from '@rotaloom/core/rules/money';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ChoiceField,
  MenuGroup,
  MenuRow,
  MoneyField,
  QueryView,
  Text,
} from '@/components/common';
import { RATE_UNIT_OPTIONS } from '@/components/jobs/JobPayFields';
import { FormSheet } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppNavigation,
  useMembership,
} from '@/hooks';
import { formatRate } from '@/utils/format';

const INDENT_POINTS = 12;

function describePayRate(
  { effectiveRate, effectiveUnit }: Job,
  currency: string,
): string {
  return effectiveRate && effectiveUnit
    ? `Pays ${formatRate(effectiveRate, effectiveUnit, currency)}`
    : 'No pay rate';
}

interface ChargeRateSheetProps {
  client: Client;
  job: Job;
  onClose: () => void;
}

function ChargeRateSheet({
  client,
  job,
  onClose,
}: ChargeRateSheetProps): ReactNode {
  const { currency } = useMembership();
  const ownRate = client.chargeRates.find(({ jobId }) => jobId === job.id);
  const setChargeRate = useApiMutation(clientEndpoints.setChargeRate);
  const form = useApiForm({
    schema: clientEndpoints.setChargeRate.body,
    defaultValues: ownRate ?? {
      jobId: job.id,
      rate: '',
      unit: job.effectiveUnit ?? 'hour',
    },
    onSubmit: (body) =>
      setChargeRate
        .mutateAsync({ params: { id: client.id }, body })
        .then(onClose),
  });
  return (
    <FormSheet
      title={job.name}
      subtitle={`${describePayRate(job, currency)} · ${client.name}`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="rate"
        label="Charge rate"
        hint={
          job.parentId
            ? 'Leave it empty to use the rate of the job above.'
            : 'Jobs under this one use it too, unless they have their own.'
        }
      />
      <ChoiceField
        control={form.control}
        name="unit"
        label="Charged"
        options={RATE_UNIT_OPTIONS}
      />
    </FormSheet>
  );
}

/** The job tree with the client's own or inherited rate for each job. */
export function ChargeRates({ client }: { client: Client }): ReactNode {
  const { currency } = useMembership();
  const { navigate } = useAppNavigation();
  const jobsQuery = useApiQuery(jobEndpoints.getTree, {});
  const [editedJob, setEditedJob] = useState<Job>();
  const tree = buildJobTree(jobsQuery.data?.jobs ?? []);
  const ratesByJobId = new Map(
    client.chargeRates.map((rate) => [rate.jobId, rate]),
  );

  function renderCharge(job: Job): ReactNode {
    const [charge] = listJobAndAncestors(tree, job.id).flatMap(
      ({ id }) => ratesByJobId.get(id) ?? [],
    );
    if (!charge) return <Text color="muted">Not set</Text>;
    const isInherited = charge.jobId !== job.id;
    const isBelowPay =
      charge.unit === job.effectiveUnit &&
      job.effectiveRate !== null &&
      compareMoney(charge.rate, job.effectiveRate) < 0;
    return (
      <>
        <Text
          variant={isInherited ? 'body' : 'label'}
          color={isInherited ? 'muted' : 'foreground'}
        >
          {formatRate(charge.rate, charge.unit, currency)}
        </Text>
        {isInherited && (
          <Text variant="caption" color="muted">
            Inherited
          </Text>
        )}
        {isBelowPay && (
          <Text variant="caption" color="danger">
            Less than pay
          </Text>
        )}
      </>
    );
  }

  return (
    <QueryView query={jobsQuery}>
      {({ jobs }) => (
        <>
          <MenuGroup title="Charge rates">
            {jobs.every((job) => job.archived) && (
              <MenuRow
                title="No jobs yet"
                subtitle="Add them under Job structure first."
                onPress={() => navigate('Jobs')}
              />
            )}
            {jobs
              .filter((job) => !job.archived)
              .map((job) => (
                <View
                  key={job.id}
                  style={{ paddingLeft: (job.depth - 1) * INDENT_POINTS }}
                >
                  <MenuRow
                    title={job.name}
                    subtitle={describePayRate(job, currency)}
                    value={renderCharge(job)}
                    onPress={() => setEditedJob(job)}
                  />
                </View>
              ))}
          </MenuGroup>
          {editedJob && (
            <ChargeRateSheet
              client={client}
              job={editedJob}
              onClose={() => setEditedJob(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
