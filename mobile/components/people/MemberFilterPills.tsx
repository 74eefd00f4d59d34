import {
  memberEndpoints,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import { MEMBER_STATUSES } from '@rotaloom/core/rules/permissions';
import type { ReactNode } from 'react';
import { FilterPill, PillRow } from '@/components/common';
import { COMPLIANCE_STATUS_OPTIONS } from '@/components/documents/documentText';
import { useLocationPicker } from '@/hooks/usePickers';
import { STATUS_BADGES } from './MemberBadges';
import { ROLE_OPTIONS } from './peopleText';

const STATUS_OPTIONS = MEMBER_STATUSES.map((status) => ({
  value: status,
  label: STATUS_BADGES[status].label,
}));

interface MemberFilterPillsProps {
  filters: MemberQuery;
  onChange: (filters: MemberQuery) => void;
}

export function MemberFilterPills({
  filters,
  onChange,
}: MemberFilterPillsProps): ReactNode {
  const locationPicker = useLocationPicker();
  const pills = [
    {
      name: 'locationId',
      label: 'Location',
      allLabel: 'All locations',
      ...locationPicker,
    },
    {
      name: 'role',
      label: 'Role',
      allLabel: 'All roles',
      options: ROLE_OPTIONS,
    },
    {
      name: 'status',
      label: 'Status',
      allLabel: 'Active and invited',
      options: STATUS_OPTIONS,
    },
    {
      name: 'compliance',
      label: 'Compliance',
      allLabel: 'Any compliance',
      options: COMPLIANCE_STATUS_OPTIONS,
    },
  ] as const;

  return (
    <PillRow>
      {pills.map(({ name, ...pill }) => (
        <FilterPill
          key={name}
          {...pill}
          value={filters[name]}
          onChange={(value) =>
            onChange(
              memberEndpoints.list.query.parse({ ...filters, [name]: value }),
            )
          }
        />
      ))}
    </PillRow>
  );
}
