import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const AUTO_FOCUS_DELAY_MS = 100;

interface SearchBoxProps {
  /** The placeholder and the accessible name, such as "Search people". */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  // In a nested iOS modal `value` arrives one commit late, and TextInput would undo the keystroke.
  const [draft, setDraft] = useState({ value, text: value });
  if (draft.value !== value) setDraft({ value, text: value });

  // Deferred, because a parent modal takes the focus back until the new modal is active.
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      AUTO_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View className="flex-row items-center gap-2 rounded-lg border border-transparent bg-inset pl-3 web:focus-within:border-info">
      <Icon name="search" size={18} color="muted-inset" />
      <TextInput
        role="searchbox"
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={label}
        placeholderTextColor={colors['muted-inset']}
        value={draft.text}
        onChangeText={(text) => {
          setDraft({ value, text });
          onChange(text);
        }}
        maxLength={120}
        ref={inputRef}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 text-[16px] text-foreground web:placeholder:text-muted-inset"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color="muted-inset"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
