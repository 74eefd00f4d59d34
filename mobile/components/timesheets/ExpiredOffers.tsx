import {
  coverEndpoints,
  type ExpiredOfferQuery,
} from '@rotaloom/core/contract/cover';
import { describeCount, describeList } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { Button, Card, MenuGroup, MenuRow, Text } from '@/components/common';
import { useApiQuery } from '@/hooks';
import { formatShiftTime } from '@/utils/shiftText';

interface ExpiredOffersProps {
  scope: ExpiredOfferQuery;
  onSelectShift: (shiftId: string) => void;
}

/** Lists the first page only: a shift leaves the list once its offers are recorded or withdrawn. */
export function ExpiredOffers({
  scope,
  onSelectShift,
}: ExpiredOffersProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data } = useApiQuery(coverEndpoints.listExpiredOffers, {
    query: scope,
  });
  if (!data?.total) return null;
  return (
    <>
      <Card
        tone="warning"
        title={`${describeCount(data.total, 'shift')} ended with no answer`}
        actions={
          <Button
            label={isExpanded ? 'Hide the list' : 'Check who worked'}
            variant="secondary"
            size="small"
            className="wide:self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      >
        <Text color="muted">
          Anyone who worked without accepting is not paid until you record it.
        </Text>
      </Card>
      {isExpanded && (
        <MenuGroup>
          {data.items.map((shift) => (
            <MenuRow
              key={shift.id}
              title={describeList(shift.displayNames)}
              subtitle={`${formatShiftTime(shift)} · ${shift.locationName}`}
              onPress={() => onSelectShift(shift.id)}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
