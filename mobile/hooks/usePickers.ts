import { complianceTypeEndpoints } from '@rotaloom/core/contract/complianceTypes';
import { jobEndpoints, type Job } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  memberEndpoints,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import { ROLE_LABELS } from '@rotaloom/core/text/roles';
import type { QueryState, SelectOptions } from '@/components/common';
import type { Option } from '@/components/modals';
import {
  useAllPages,
  useApiQuery,
  useMembership,
  usePagedOptions,
} from '@/hooks';
import { formatRate } from '@/utils/format';

// Each hook returns props to spread on a SelectField, MultiSelectField or SelectInput.

type LoadedPicker = SelectOptions & {
  options: Option[];
  optionsQuery: QueryState;
};

export function toNamedOption({
  id,
  name,
}: {
  id: string;
  name: string;
}): Option {
  return { value: id, label: name };
}

function getEmptyMessage(pluralName: string): string {
  return `There are no ${pluralName} yet. An Admin adds them under More.`;
}

/** The unarchived locations that the member can act on. */
export function useLocationPicker(): LoadedPicker {
  const locations = useAllPages(locationEndpoints.list, {
    query: { archived: false },
  });
  return {
    options: (locations.data ?? []).map((location) => ({
      ...toNamedOption(location),
      description: location.addressText,
    })),
    optionsQuery: locations,
    icon: 'map-pin',
    emptyMessage: getEmptyMessage('locations'),
  };
}

/** The unarchived jobs as a tree, with their rates. */
export function useJobPicker(isDisabled?: (job: Job) => boolean): LoadedPicker {
  const { currency } = useMembership();
  const tree = useApiQuery(jobEndpoints.getTree, {});
  const jobs = tree.data?.jobs.filter((job) => !job.archived) ?? [];
  return {
    options: jobs.map((job) => ({
      ...toNamedOption(job),
      description:
        job.effectiveRate && job.effectiveUnit
          ? formatRate(job.effectiveRate, job.effectiveUnit, currency)
          : 'No pay rate',
      indent: job.depth - 1,
      disabled: isDisabled?.(job),
    })),
    optionsQuery: tree,
    icon: 'briefcase',
    emptyMessage: getEmptyMessage('jobs'),
  };
}

export function useComplianceTypePicker(): LoadedPicker {
  const types = useAllPages(complianceTypeEndpoints.list, {});
  return {
    options: (types.data ?? []).map(toNamedOption),
    optionsQuery: types,
    icon: 'shield',
    emptyMessage: getEmptyMessage('compliance types'),
  };
}

/** The people whom the manager can see, searched on the server. */
export function useMemberPicker(
  filters: Pick<MemberQuery, 'role' | 'status' | 'locationId'> = {},
  getDisabledReason?: (memberId: string) => string | undefined,
): SelectOptions {
  const options = usePagedOptions(
    memberEndpoints.list,
    (q) => ({ query: { ...filters, q } }),
    ({ id, displayName, role, jobs }) => ({
      value: id,
      label: displayName,
      disabled: getDisabledReason?.(id) !== undefined,
      description:
        getDisabledReason?.(id) ??
        [ROLE_LABELS[role], ...jobs.map((job) => job.name)].join(' · '),
    }),
  );
  return {
    options,
    icon: 'user',
    emptyMessage: 'There is nobody to choose yet.',
  };
}
