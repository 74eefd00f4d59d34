import type { ReactNode } from 'react';
import type { IconName } from '@/components/common/Icon';
import { MenuGroup, MenuRow } from '@/components/common/Menu';
import type { Tone } from '@/theme/tones';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  actionIcon?: IconName;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu of actions. Choosing one calls `onClose` and then its `onPress`. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <MenuGroup>
        {actions.map((action) => (
          <MenuRow
            key={action.title}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
