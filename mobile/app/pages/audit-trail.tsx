import { AUDIT_CATEGORIES } from '@rotaloom/core/audit/categories';
import {
  auditEndpoints,
  type AuditFilter,
} from '@rotaloom/core/contract/audit';
import { exportEndpoints } from '@rotaloom/core/contract/exports';
import { getLocalClockTime, getLocalDate } from '@rotaloom/core/rules/time';
import { useState, type ReactNode } from 'react';
import {
  Divider,
  FilterPill,
  PagedList,
  PillRow,
  Screen,
} from '@/components/common';
import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { CATEGORY_STYLES } from '@/components/audit/categories';
import { DateRangePill } from '@/components/audit/DateRangePill';
import { ExportButton } from '@/components/exports/ExportButton';
import { LocationFilter } from '@/components/locations/LocationFilter';
import { useMembership, usePagedQuery } from '@/hooks';
import { useMemberPicker } from '@/hooks/usePickers';
import { formatDate } from '@/utils/format';

const CATEGORY_OPTIONS = AUDIT_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_STYLES[value].label,
}));

export function AuditTrailScreen(): ReactNode {
  const { timeZone } = useMembership();
  const [filter, setFilter] = useState<AuditFilter>({});
  const entries = usePagedQuery(auditEndpoints.list, { query: filter });
  const memberOptions = useMemberPicker().options;

  function updateFilter(change: AuditFilter): void {
    setFilter({ ...filter, ...change });
  }

  return (
    <Screen
      title="Audit trail"
      action={
        <ExportButton
          label="Export audit trail"
          endpoint={exportEndpoints.audit}
          getInput={(format) => ({ query: { ...filter, format } })}
        />
      }
      scroll={false}
      toolbar={
        <PillRow>
          <FilterPill
            label="Kind"
            allLabel="Every kind of change"
            options={CATEGORY_OPTIONS}
            value={filter.category}
            onChange={(value) =>
              updateFilter({
                category: AUDIT_CATEGORIES.find(
                  (category) => category === value,
                ),
              })
            }
          />
          <FilterPill
            label="Done by"
            keepsLabel
            allLabel="Anyone"
            options={memberOptions}
            value={filter.actorId}
            onChange={(actorId) => updateFilter({ actorId })}
          />
          <FilterPill
            label="About"
            keepsLabel
            allLabel="Anyone"
            options={memberOptions}
            value={filter.memberId}
            onChange={(memberId) => updateFilter({ memberId })}
          />
          <LocationFilter
            locationId={filter.locationId}
            onChange={(locationId) => updateFilter({ locationId })}
          />
          <DateRangePill
            from={filter.from}
            to={filter.to}
            onChange={updateFilter}
          />
        </PillRow>
      }
    >
      <PagedList
        dense
        focusable
        query={entries}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) =>
          formatDate(getLocalDate(createdAt, timeZone))
        }
        renderItem={(entry) => (
          <>
            <AuditEntryRow
              entry={entry}
              timeText={getLocalClockTime(entry.createdAt, timeZone)}
            />
            <Divider />
          </>
        )}
        empty={{
          icon: 'list',
          title: 'No changes match',
          message: 'Try fewer filters or wider dates.',
          action: { label: 'Clear filters', onPress: () => setFilter({}) },
        }}
      />
    </Screen>
  );
}
