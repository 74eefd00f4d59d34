import type { Member } from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Divider,
  FormCard,
  Notice,
  Text,
  ValueRow,
} from '@/components/common';
import { formatHours } from '@/utils/format';

function NameList({
  label,
  records,
}: {
  label: string;
  records: Member['jobs'];
}): ReactNode {
  if (records.length === 0) return <ValueRow label={label} value="None" />;
  return (
    <View className="gap-2">
      <Text color="muted">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {records.map(({ id, name }) => (
          <Badge key={id} label={name} tone="info" />
        ))}
      </View>
    </View>
  );
}

export function WorkSummary({ member }: { member: Member }): ReactNode {
  const needsJob =
    member.role === 'worker' &&
    member.status !== 'removed' &&
    member.jobs.length === 0;
  return (
    <FormCard title="Work">
      {needsJob && (
        <Notice
          tone="warning"
          message="They cannot be booked until they have a job."
        />
      )}
      <NameList label="Qualified jobs" records={member.jobs} />
      <NameList
        label={member.role === 'manager' ? 'Manages' : 'Home locations'}
        records={member.locations}
      />
      <Divider />
      <ValueRow label="Payroll ID" value={member.payrollId ?? 'None'} />
      <ValueRow
        label="Maximum hours per week"
        value={
          member.maxWeeklyHours === null
            ? 'No limit'
            : formatHours(member.maxWeeklyHours)
        }
      />
      <ValueRow
        label="48-hour week"
        value={member.optedOut ? 'Opted out' : 'Applies'}
      />
    </FormCard>
  );
}
