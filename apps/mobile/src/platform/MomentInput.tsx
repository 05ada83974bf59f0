import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { PickerBox } from '@/components/ui/PickerBox';
import { dateText, timeText } from '@/config/format';
import { useLanguage } from '@/config/i18n';
import { useTheme } from '@/theme/useTheme';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, and '' when empty. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  invalid?: boolean;
  trailing?: ReactNode;
}

/** Midday, and a day in January, keep clear of clock changes. */
const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    read: (day: string) => dayjs(`${day}T12:00`),
    show: dateText,
    icon: 'calendar-outline',
    prompt: 'chooseDate',
  },
  time: {
    pattern: 'HH:mm',
    read: (time: string) => dayjs(`2000-01-15T${time}`),
    show: timeText,
    icon: 'time-outline',
    prompt: 'chooseTime',
  },
} as const;

function clamp(day: string, min = day, max = day): string {
  if (day < min) return min;
  return day > max ? max : day;
}

/** The phone's own picker: a dialog on Android, and under the box on iOS. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  trailing,
}: MomentInputProps): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const { language } = useLanguage();
  const [open, setOpen] = useState(false);
  const { pattern, read, show, icon, prompt } = MODES[mode];
  // The picker throws if its limits cross, as they do for a post that is past its last possible day.
  const first = min && clamp(min, undefined, max);
  const start = value || clamp(dayjs().format(pattern), first, max);
  const picker = {
    mode,
    value: read(start).toDate(),
    minimumDate: first ? read(first).startOf('day').toDate() : undefined,
    maximumDate: max ? read(max).endOf('day').toDate() : undefined,
    onChange: (event: DateTimePickerEvent, picked?: Date) => {
      if (event.type === 'set' && picked) onChange(dayjs(picked).format(pattern));
    },
  };
  const press = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no change when the value that it starts on is the one wanted.
    onChange(start);
    setOpen(!open || !value);
  };
  return (
    <Column>
      <PickerBox
        {...{ label, icon, invalid, trailing }}
        text={value && show(value)}
        placeholder={t(prompt)}
        onPress={press}
      />
      {open && !!value && (
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={language}
          themeVariant={scheme}
          accentColor={colors.red}
        />
      )}
    </Column>
  );
}
