import type { Job } from '@rotaloom/core/contract/jobs';
import {
  getUpcomingRate,
  isBelowMinimumWage,
  listJobAndDescendants,
  MAX_JOB_DEPTH,
  type JobTree,
} from '@rotaloom/core/rules/jobTree';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Icon, IconButton, Text, Touchable } from '@/components/common';
import { useIsWide, useMembership } from '@/hooks';
import { joinClasses } from '@/utils/classNames';
import { formatDate, formatRate, getToday } from '@/utils/format';

const INDENT_WIDTHS = { narrow: 14, wide: 28 };

interface JobProps {
  job: Job;
  tree: JobTree<Job>;
}

function JobRate({ job, tree }: JobProps): ReactNode {
  const { currency, timeZone, minimumWage } = useMembership();
  const { effectiveRate: rate, effectiveUnit: unit, rateSource } = job;
  if (!rate || !unit) {
    const isGroup = tree.childrenByParentId.has(job.id);
    return <Text color={isGroup ? 'muted' : 'warning'}>No pay rate</Text>;
  }
  const isInherited = rateSource?.id !== job.id;
  const upcoming = getUpcomingRate(tree, job.id, getToday(timeZone));
  return (
    <View className="gap-0.5 wide:max-w-[55%] wide:items-end">
      <Text
        color={isInherited ? 'muted' : 'foreground'}
        weight={isInherited ? 'regular' : 'semibold'}
        className="wide:text-right"
      >
        {formatRate(rate, unit, currency)}
        {isInherited && ` from ${rateSource?.name}`}
      </Text>
      {upcoming && (
        <Text variant="caption" color="info">
          {`${formatRate(upcoming.rate, upcoming.unit, currency)} starting ${formatDate(upcoming.from, 'medium')}`}
        </Text>
      )}
      {isBelowMinimumWage({ rate, unit }, minimumWage) && (
        <Badge label="Below minimum wage" tone="warning" />
      )}
    </View>
  );
}

interface JobRowProps extends JobProps {
  isCollapsed: boolean;
  /** The last visible row under its root job, which closes the card. */
  isLastInGroup: boolean;
  onToggle: () => void;
  onEdit: () => void;
  onAddChild: () => void;
}

export function JobRow({
  job,
  tree,
  isCollapsed,
  isLastInGroup,
  onToggle,
  onEdit,
  onAddChild,
}: JobRowProps): ReactNode {
  const indentWidth = INDENT_WIDTHS[useIsWide() ? 'wide' : 'narrow'];
  const isRoot = job.depth === 1;
  const descendantCount = listJobAndDescendants(tree, job.id).length - 1;
  const notes = [job.code];
  if (isCollapsed && descendantCount > 0)
    notes.push(describeCount(descendantCount, 'job'));
  if (job.archived) notes.push('Archived');

  return (
    <View
      className={joinClasses(
        'flex-row items-center border-x border-t border-border bg-card pr-1',
        isRoot && 'rounded-t-2xl',
        isLastInGroup && 'mb-3 rounded-b-2xl border-b',
      )}
      style={{ paddingLeft: (job.depth - 1) * indentWidth }}
    >
      {descendantCount > 0 ? (
        <IconButton
          icon={isCollapsed ? 'chevron-right' : 'chevron-down'}
          label={`${isCollapsed ? 'Unfold' : 'Fold'} ${job.name}`}
          onPress={onToggle}
        />
      ) : (
        <View className="w-11 items-center">
          <Icon
            name={isRoot ? 'briefcase' : 'corner-down-right'}
            size={16}
            color="muted"
          />
        </View>
      )}
      <Touchable
        onPress={onEdit}
        className="min-h-14 flex-1 justify-center gap-0.5 py-3 wide:flex-row wide:items-center wide:justify-between wide:gap-4 wide:pr-2"
      >
        <Text
          variant="title"
          weight={isRoot ? 'semibold' : 'medium'}
          color={job.archived ? 'muted' : 'foreground'}
          className="shrink"
        >
          {job.name}
          <Text
            variant="caption"
            color="muted"
          >{`  ${notes.join(' · ')}`}</Text>
        </Text>
        <JobRate job={job} tree={tree} />
      </Touchable>
      <View className="w-11">
        {job.depth < MAX_JOB_DEPTH && !job.archived && (
          <IconButton
            icon="plus"
            label={`Add a job under ${job.name}`}
            color="info-text"
            onPress={onAddChild}
          />
        )}
      </View>
    </View>
  );
}
