import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';
import { Text } from './Text';

const SIZES = {
  small: { box: 'h-8 w-8', text: 'caption' },
  regular: { box: 'h-10 w-10', text: 'label' },
  large: { box: 'h-14 w-14', text: 'header' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  /** A square with one initial, for an organisation. */
  square?: boolean;
}

function getInitials(name: string, includeLastWord: boolean): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${includeLastWord ? (rest.at(-1) ?? '') : ''}`.toUpperCase();
}

export function Avatar({
  name,
  size = 'regular',
  square = false,
}: AvatarProps): ReactNode {
  // A person's initials are decorative, and large text needs the width.
  if (useIsLargeText() && !square) return null;
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center',
        SIZES[size].box,
        square ? 'rounded-lg bg-border' : 'rounded-full bg-inset',
      )}
    >
      <Text variant={SIZES[size].text} weight="bold" allowFontScaling={false}>
        {getInitials(name, !square)}
      </Text>
    </View>
  );
}
