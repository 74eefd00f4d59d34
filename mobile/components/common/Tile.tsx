import type { ReactNode } from 'react';
import { TONE_CLASSES, type Tone } from '@/theme/tones';
import { joinClasses } from '@/utils/classNames';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps extends Action {
  icon: IconName;
  tone: Tone;
}

export function Tile({ icon, label, tone, onPress }: TileProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className={joinClasses(
        'min-h-14 grow flex-row items-center gap-3 rounded-xl border border-l-4 border-border bg-card px-3.5 py-2',
        TONE_CLASSES[tone].edge,
      )}
    >
      <Icon name={icon} size={22} color={tone} />
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
