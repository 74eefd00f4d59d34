import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_FONT_SCALE } from '@/hooks/useFontScale';
import { joinClasses } from '@/utils/classNames';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import {
  FieldFrame,
  getInputBoxClasses,
  type FieldFrameProps,
} from './FieldFrame';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

export interface InputProps
  extends FieldFrameProps, Omit<TextInputProps, 'onChange' | 'onBlur'> {
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** Selects the keypad and capitalisation. */
  kind?: keyof typeof KIND_PROPS;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  onChange,
  onBlur,
  kind = 'text',
  icon,
  prefix,
  suffix,
  ...inputProps
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className={joinClasses(
          getInputBoxClasses(error, isFocused),
          'gap-2 px-3',
        )}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        {prefix ? (
          <Text variant="lead" color="muted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // In many locales the decimal keypad has a comma and no point.
          onChangeText={(text) =>
            onChange(kind === 'decimal' ? text.replace(',', '.') : text)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          className={joinClasses(
            'min-w-0 flex-1 py-2.5 text-[16px] text-foreground web:placeholder:text-muted',
            inputProps.multiline ? 'min-h-24' : 'min-h-11',
          )}
          {...KIND_PROPS[kind]}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}
