import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { Dialog } from '@/components/modals/Dialog';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDate } from '@/utils/format';
import { Button, ButtonRow } from '../Button';
import { PickerButton, type FieldFrameProps } from './FieldFrame';

export interface DateTimeInputProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or an empty string for no value. */
  value: string;
  onChange: (value: string) => void;
  minDate?: PlainDate;
  maxDate?: PlainDate;
  clearable?: boolean;
}

const MONDAY = 1;
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A date without a clock change, on which every clock time exists. */
const TIME_REFERENCE_DATE = '2024-01-15';

// The native pickers work with a Date in the device's zone, used here only to carry the digits.
function toPickerDate(isoText: string): Date {
  return DateTime.fromISO(isoText).toJSDate();
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  clearable,
  ...frameProps
}: DateTimeInputProps): ReactNode {
  const { scheme } = useTheme();
  const [iosDraft, setIosDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const limits = {
    minimumDate: minDate ? toPickerDate(minDate) : undefined,
    maximumDate: maxDate ? toPickerDate(maxDate) : undefined,
  };

  function getInitialDate(): Date {
    if (!isDate)
      return toPickerDate(`${TIME_REFERENCE_DATE}T${value || '09:00'}`);
    // iOS shows the nearest permitted date but reports no change, so Done would return the original.
    const { minimumDate, maximumDate } = limits;
    const date = value ? toPickerDate(value) : new Date();
    if (minimumDate && date < minimumDate) return minimumDate;
    return maximumDate && date > maximumDate ? maximumDate : date;
  }

  function commitDate(date: Date): void {
    setIosDraft(null);
    onChange(
      DateTime.fromJSDate(date).toFormat(VALUE_FORMATS[mode], { locale: 'en' }),
    );
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode,
        value: getInitialDate(),
        is24Hour: true,
        firstDayOfWeek: MONDAY,
        onValueChange: (_, date) => commitDate(date),
        ...limits,
      });
    else setIosDraft(getInitialDate());
  }

  return (
    <>
      <PickerButton
        {...frameProps}
        icon={isDate ? 'calendar' : 'clock'}
        valueText={isDate && value ? formatDate(value, 'medium') : value}
        placeholder="Choose"
        onPress={openPicker}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {iosDraft && (
        <Dialog
          title={frameProps.label}
          onClose={() => setIosDraft(null)}
          footer={
            <ButtonRow>
              <Button
                label="Cancel"
                variant="secondary"
                onPress={() => setIosDraft(null)}
              />
              <Button label="Done" onPress={() => commitDate(iosDraft)} />
            </ButtonRow>
          }
        >
          {/* The wheels are 320 points wide, which leaves no room for padding on a small phone. */}
          <View className="-mx-5 items-center">
            <DateTimePicker
              mode={mode}
              display="spinner"
              // iOS has no `is24Hour`, and takes the clock from the locale.
              locale={isDate ? undefined : 'en-GB'}
              themeVariant={scheme}
              value={iosDraft}
              onValueChange={(_, date) => setIosDraft(date)}
              {...limits}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}
