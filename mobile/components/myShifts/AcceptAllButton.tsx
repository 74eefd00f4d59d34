import type { AssignmentWithShift } from '@rotaloom/core/contract/assignments';
import { useState, type ReactNode } from 'react';
import { Button, MenuGroup, MenuRow } from '@/components/common';
import { Sheet } from '@/components/modals';
import { useMembership } from '@/hooks';
import { useAcceptOffer, usePendingOffers } from '@/hooks/useMyAssignments';
import { formatJobAndPay, formatShiftTime } from '@/utils/shiftText';

interface AcceptAllSheetProps {
  offers: readonly AssignmentWithShift[];
  onClose: () => void;
}

function AcceptAllSheet({ offers, onClose }: AcceptAllSheetProps): ReactNode {
  const { currency } = useMembership();
  const acceptOffer = useAcceptOffer();

  function acceptOffers(): void {
    for (const offer of offers) acceptOffer(offer);
    onClose();
  }

  return (
    <Sheet
      title="Accept these shifts?"
      onClose={onClose}
      footer={
        <Button
          label={`Accept ${offers.length} shifts`}
          onPress={acceptOffers}
        />
      }
    >
      <MenuGroup>
        {offers.map((offer) => (
          <MenuRow
            key={offer.id}
            title={formatShiftTime(offer.shift)}
            subtitle={`${offer.shift.locationName} · ${formatJobAndPay(offer.shift.jobName, offer, currency)}`}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}

/** Renders nothing with fewer than two pending offers. */
export function AcceptAllButton(): ReactNode {
  const offers = usePendingOffers();
  // A snapshot, so that an offer that arrives or changes while the sheet is open is not accepted unseen.
  const [listedOffers, setListedOffers] = useState<AssignmentWithShift[]>();
  return (
    <>
      {offers.length > 1 && (
        <Button
          label={
            offers.length === 2
              ? 'Accept both offers'
              : `Accept all ${offers.length} offers`
          }
          icon="check"
          variant="tinted"
          size="small"
          onPress={() => setListedOffers(offers)}
        />
      )}
      {listedOffers && (
        <AcceptAllSheet
          offers={listedOffers}
          onClose={() => setListedOffers(undefined)}
        />
      )}
    </>
  );
}
