import { removeDuplicates } from '@rotaloom/core/collections';
import {
  memberEndpoints,
  type MemberQuery,
} from '@rotaloom/core/contract/members';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox, Text } from '@/components/common';
import { useApiQuery } from '@/hooks';
import { formatNumber } from '@/utils/format';

interface SelectionBarProps {
  query: MemberQuery;
  checkedIds: string[];
  onChange: (checkedIds: string[]) => void;
}

/** "Select all" covers every match of `query`, including pages that have not loaded. */
export function SelectionBar({
  query,
  checkedIds,
  onChange,
}: SelectionBarProps): ReactNode {
  const matchingIds =
    useApiQuery(memberEndpoints.listEditableIds, { query }).data?.memberIds ??
    [];
  const combinedIds = removeDuplicates([...checkedIds, ...matchingIds]);
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Checkbox
        label="Select all"
        value={
          matchingIds.length > 0 && combinedIds.length === checkedIds.length
        }
        disabled={matchingIds.length === 0}
        onChange={(isChecked) => onChange(isChecked ? combinedIds : [])}
      />
      <Text
        variant="label"
        color="info"
        aria-live="polite"
      >{`${formatNumber(checkedIds.length)} selected`}</Text>
    </View>
  );
}
