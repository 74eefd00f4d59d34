import {
  jobEndpoints,
  type Job,
  type NewJob,
} from '@rotaloom/core/contract/jobs';
import {
  buildJobTree,
  listJobAndAncestors,
  listJobAndDescendants,
  MAX_JOB_DEPTH,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import { promoteUpcomingRate } from '@rotaloom/core/rules/upcomingRate';
import { describeList } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Divider,
  MultiSelectField,
  SelectField,
  SwitchField,
  TextField,
} from '@/components/common';
import { DeleteButton, FormSheet, type Option } from '@/components/modals';
import {
  useApiForm,
  useApiMutation,
  useAppNavigation,
  useEditBaseline,
  useMembership,
  useToast,
} from '@/hooks';
import {
  toNamedOption,
  useComplianceTypePicker,
  useJobPicker,
} from '@/hooks/usePickers';
import { getToday } from '@/utils/format';
import { JobPayFields } from './JobPayFields';

const BLANK_JOB: NewJob = {
  name: '',
  code: '',
  payRate: null,
  upcomingRate: null,
  upcomingRateFrom: null,
  overtimeMultiplier: null,
  requiredComplianceTypeIds: [],
};

/** `subtree` is the job being edited, then its descendants. It is empty for a new job. */
function canBeParent(candidate: Job, subtree: Job[]): boolean {
  const levelCount = Math.max(1, new Set(subtree.map((job) => job.depth)).size);
  return (
    candidate.depth + levelCount <= MAX_JOB_DEPTH &&
    !subtree.some((job) => job.id === candidate.id)
  );
}

function getRequirementsHint(
  tree: JobTree<Job>,
  parentId: string | null | undefined,
  typeOptions: Option[],
): string {
  const ancestors = parentId ? listJobAndAncestors(tree, parentId) : [];
  const inheritedIds = ancestors.flatMap(
    (ancestor) => ancestor.requiredComplianceTypeIds,
  );
  const names = typeOptions
    .filter(({ value }) => inheritedIds.includes(value))
    .map(({ label }) => label);
  return names.length > 0
    ? `Its parent already requires ${describeList(names)}.`
    : 'Every job under this one requires them too.';
}

interface JobSheetProps {
  jobs: Job[];
  /** Without it, the sheet adds a job under `initialParentId`. */
  job?: Job;
  initialParentId?: string;
  onClose: () => void;
}

export function JobSheet({
  jobs,
  job,
  initialParentId,
  onClose,
}: JobSheetProps): ReactNode {
  const { timeZone } = useMembership();

  const { navigate } = useAppNavigation();
  const { showToast } = useToast();
  const tree = buildJobTree(jobs);
  const subtree = job ? listJobAndDescendants(tree, job.id) : [];
  const parentPicker = useJobPicker(
    (candidate) => !canBeParent(candidate, subtree),
  );
  const typePicker = useComplianceTypePicker();
  const baseline = job
    ? promoteUpcomingRate(tree, job, getToday(timeZone))
    : { ...BLANK_JOB, parentId: initialParentId ?? null };
  const pickChanges = useEditBaseline(baseline);
  const create = useApiMutation(jobEndpoints.create, {
    successMessage: 'Job added',
  });
  const update = useApiMutation(jobEndpoints.update);
  const deleteJob = useApiMutation(jobEndpoints.delete, {
    successMessage: 'Job deleted',
  });

  async function updateJob(
    jobId: string,
    changes: Partial<NewJob>,
  ): Promise<void> {
    await update.mutateAsync({ params: { id: jobId }, body: changes });
    if ('payRate' in changes || 'upcomingRate' in changes) {
      const action = {
        label: 'Reprice',
        onPress: () => navigate('Reprice', { jobId }),
      };
      showToast('Saved. Accepted shifts keep their rate.', { action });
    } else showToast('Job saved');
  }

  const form = useApiForm({
    schema: jobEndpoints.create.body,
    defaultValues: { ...baseline, payUnit: baseline.payUnit ?? 'hour' },
    async onSubmit(values) {
      const body = {
        ...values,
        payUnit: values.payRate ? values.payUnit : null,
      };
      if (job) await updateJob(job.id, pickChanges(body));
      else await create.mutateAsync({ body });
      onClose();
    },
  });
  const { control } = form;
  const parentId = useWatch({ control, name: 'parentId' });

  return (
    <FormSheet
      title={job ? 'Edit job' : 'New job'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      <TextField
        control={control}
        name="code"
        label="Code"
        hint="A short reference for imports and exports, like RN."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="parentId"
        label="Parent job (optional)"
        placeholder="None"
        initialOptions={jobs.map(toNamedOption)}
        clearable
        {...parentPicker}
      />
      <Divider />
      <JobPayFields control={control} tree={tree} />
      <Divider />
      <MultiSelectField
        control={control}
        name="requiredComplianceTypeIds"
        label="Required documents"
        placeholder={parentId ? 'Same as its parent' : 'None'}
        hint={getRequirementsHint(tree, parentId, typePicker.options)}
        {...typePicker}
      />
      {job && (
        <SwitchField
          control={control}
          name="archived"
          label="Archived"
          hint="Hides it, and the jobs under it, from new shifts."
        />
      )}
      {job && (
        <DeleteButton
          label="Delete this job"
          recordName={job.name}
          message="This cannot be undone. A job that is in use can only be archived."
          onDelete={() =>
            deleteJob.mutateAsync({ params: { id: job.id } }).then(onClose)
          }
        />
      )}
    </FormSheet>
  );
}
