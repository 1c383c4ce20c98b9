import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useServices } from '@/context/ServicesContext';
import { formatLocalTime } from '@/features/schedule/formatWallClock';
import {
  addDays,
  getWallClock,
  parseWallClock,
  getLocalDate,
  getLocalTime,
  type WallClock,
} from '@/features/schedule/wallClock';
import { useNowMs } from '@/hooks/useNowMs';

import { DayPicker } from './DayPicker';
import { MAX_DAYS_AHEAD } from './gameDraft';
import { SelectRow } from './SelectRow';

interface StartInputProps {
  value: WallClock;
  timeZone: string | undefined;
  error: string | undefined;
  onChange: (value: WallClock) => void;
}

export function StartInput({
  value: { localDate, localTime },
  timeZone,
  error,
  onChange,
}: StartInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const today = getWallClock(useNowMs(), timeZone).localDate;
  const time = formatLocalTime(localTime, i18n.language);

  function confirmStart(start: WallClock): void {
    setPickerMode(null);
    onChange(start);
  }

  return (
    <FormField label={t('organize.when')} error={error}>
      <DayPicker
        today={today}
        value={localDate}
        onChange={(day) => onChange({ localDate: day, localTime })}
        onOpenCalendar={() => setPickerMode('date')}
      />
      <SelectRow
        icon="clock"
        accessibilityLabel={t('organize.timeValue', { time })}
        hasError={error !== undefined}
        onPress={() => setPickerMode('time')}
      >
        <Text variant="subtitle">{time}</Text>
      </SelectRow>
      {pickerMode === 'date' && (
        <DatePicker
          mode="date"
          title={t('organize.date')}
          value={parseWallClock(localDate < today ? today : localDate)}
          minimumDate={parseWallClock(today, '00:00')}
          maximumDate={parseWallClock(addDays(today, MAX_DAYS_AHEAD), '23:59')}
          onConfirm={(date) => confirmStart({ localDate: getLocalDate(date), localTime })}
          onCancel={() => setPickerMode(null)}
        />
      )}
      {pickerMode === 'time' && (
        <DatePicker
          mode="time"
          title={t('organize.time')}
          value={parseWallClock(localDate, localTime)}
          onConfirm={(date) => confirmStart({ localDate, localTime: getLocalTime(date) })}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </FormField>
  );
}
