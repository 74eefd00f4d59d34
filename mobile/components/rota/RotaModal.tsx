import type { ReactNode } from 'react';
import { RotaTransferSheet } from '@/components/exports/RotaTransferSheet';
import { OpenWeekSheet } from '@/components/openShifts/OpenWeekSheet';
import { ApplyTemplateSheet } from '@/components/templates/ApplyTemplateSheet';
import { SaveTemplateSheet } from '@/components/templates/TemplateNameSheet';
import type { RotaFill } from '@/hooks/useRotaFill';
import type { RotaWeek } from '@/hooks/useRotaQuery';
import { AcceptOffersSheet } from './AcceptOffersSheet';
import { AddShiftSheet } from './AddShiftSheet';
import { CopyWeekDialog } from './CopyWeekDialog';
import type { GridCell } from './grid/gridRows';
import { PublishDialog } from './PublishButton';
import type { Outcome } from './SkippedDialog';
import type { RotaModalName } from './useRotaActions';

export interface OpenRotaModal {
  name: RotaModalName;
  cell?: GridCell;
}

interface RotaModalProps {
  modal: OpenRotaModal;
  week: RotaWeek;
  fill: RotaFill;
  onOutcome: (outcome: Outcome) => void;
  onClose: () => void;
}

/** The sheet or dialog of an action on the whole week. */
export function RotaModal({
  modal,
  week,
  fill,
  onOutcome,
  onClose,
}: RotaModalProps): ReactNode {
  const { location, weekStart, rota } = week;
  switch (modal.name) {
    case 'add':
      return (
        <AddShiftSheet
          week={week}
          cell={modal.cell}
          onAdd={fill.addShifts}
          onClose={onClose}
        />
      );
    case 'copy':
      return (
        <CopyWeekDialog
          weekStart={weekStart}
          isPublished={rota?.status === 'published'}
          onCopy={fill.copyLastWeek}
          onClose={onClose}
        />
      );
    case 'applyTemplate':
      return (
        <ApplyTemplateSheet
          location={location}
          onApply={fill.applyTemplate}
          onClose={onClose}
        />
      );
    case 'saveTemplate':
      return rota && <SaveTemplateSheet rotaId={rota.id} onClose={onClose} />;
    case 'openWeek':
      return rota && <OpenWeekSheet rotaId={rota.id} onClose={onClose} />;
    case 'acceptOffers':
      return (
        rota && (
          <AcceptOffersSheet
            rotaId={rota.id}
            onAccepted={onOutcome}
            onClose={onClose}
          />
        )
      );
    case 'export':
      return (
        <RotaTransferSheet
          rotaId={rota?.id}
          locationId={location.id}
          weekStart={weekStart}
          onClose={onClose}
        />
      );
    case 'publish':
      return (
        rota && (
          <PublishDialog
            rota={rota}
            onPublished={onOutcome}
            onClose={onClose}
          />
        )
      );
    default:
      return null;
  }
}
