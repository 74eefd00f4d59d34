import { upliftEndpoints, type Uplift } from '@rotaloom/core/contract/uplifts';
import { describeCount } from '@rotaloom/core/text/messageFormat';
import { useState, type ReactNode } from 'react';
import { DetailRow, PagedList, RowCard, Screen } from '@/components/common';
import { RepriceHint } from '@/components/rates/RepriceHint';
import { UpliftSheet } from '@/components/rates/UpliftSheet';
import { useDisclosure, usePagedQuery } from '@/hooks';
import { formatDate, formatWeekday } from '@/utils/format';

const MAX_LISTED_DATES = 2;

function describeDays({ weekdays, dates }: Uplift): string {
  if (weekdays.length === 7) return 'Every day';
  const dateTexts =
    dates.length > MAX_LISTED_DATES
      ? [describeCount(dates.length, 'date')]
      : dates.map((date) => formatDate(date, 'medium'));
  const weekdayStyle = weekdays.length > 2 ? 'weekdayShort' : 'weekday';
  return [
    ...weekdays.map((weekday) => formatWeekday(weekday, weekdayStyle)),
    ...dateTexts,
  ].join(', ');
}

function UpliftCard({
  uplift,
  onPress,
}: {
  uplift: Uplift;
  onPress: () => void;
}): ReactNode {
  const { name, multiplier, start, end, jobName, clientName, chargeable } =
    uplift;
  return (
    <RowCard
      tone="accent"
      title={name}
      badge={{ label: `× ${multiplier}`, tone: 'accent' }}
      onPress={onPress}
    >
      <DetailRow
        icon="calendar"
        text={`${describeDays(uplift)} · ${start ? `${start}–${end}` : 'all day'}`}
      />
      <DetailRow
        icon="briefcase"
        text={`${jobName ?? 'All jobs'} · ${clientName ?? 'all clients'}`}
      />
      {chargeable && (
        <DetailRow icon="file-text" text="Also raises the client’s charge" />
      )}
    </RowCard>
  );
}

export function UpliftsScreen(): ReactNode {
  const uplifts = usePagedQuery(upliftEndpoints.list, {});
  const addSheet = useDisclosure();
  const [editedUplift, setEditedUplift] = useState<Uplift>();
  const addAction = { label: 'Add uplift', onPress: addSheet.open };

  return (
    <Screen title="Uplifts" scroll={false} addAction={addAction}>
      <PagedList
        query={uplifts}
        header={
          uplifts.items.length > 0 && (
            <RepriceHint message="Where two uplifts meet, the highest applies. Shifts already accepted keep the uplifts they had." />
          )
        }
        getKey={({ id }) => id}
        renderItem={(uplift) => (
          <UpliftCard uplift={uplift} onPress={() => setEditedUplift(uplift)} />
        )}
        empty={{
          icon: 'trending-up',
          title: 'No uplifts yet',
          message: 'Pay more an hour for nights, weekends or bank holidays.',
          action: addAction,
        }}
      />
      {addSheet.isOpen && <UpliftSheet onClose={addSheet.close} />}
      {editedUplift && (
        <UpliftSheet
          uplift={editedUplift}
          onClose={() => setEditedUplift(undefined)}
        />
      )}
    </Screen>
  );
}
