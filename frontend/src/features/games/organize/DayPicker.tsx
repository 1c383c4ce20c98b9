import clsx from 'clsx';
import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getSelectionClass } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatLocalDate } from '@/features/schedule/formatWallClock';
import { addDays } from '@/features/schedule/wallClock';

const SHORTCUT_COUNT = 4;
const TILE_CLASS = 'min-h-14 items-center justify-center rounded-control border-2 py-1 active:opacity-60';

interface DayPickerProps {
  today: string;
  value: string;
  onChange: (localDate: string) => void;
  onOpenCalendar: () => void;
}

/** The next days, and a calendar button. A date outside them replaces the last two. */
export function DayPicker({ today, value, onChange, onOpenCalendar }: DayPickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const nextDays = range(SHORTCUT_COUNT).map((dayCount) => addDays(today, dayCount));
  const days = nextDays.includes(value) ? nextDays : [...nextDays.slice(0, -2), value];

  return (
    <View className="flex-row gap-1.5">
      <View role="radiogroup" aria-label={t('organize.date')} className="flex-1 flex-row gap-1.5">
        {days.map((day) => (
          <Pressable
            key={day}
            role="radio"
            aria-label={day === today ? t('games.today') : formatLocalDate(day, 'longDate', i18n.language)}
            aria-checked={day === value}
            onPress={() => onChange(day)}
            className={clsx(
              TILE_CLASS,
              nextDays.includes(day) ? 'flex-1' : 'flex-[2]',
              getSelectionClass(day === value),
            )}
          >
            <Text
              variant="caption"
              color={day === value ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {day === today ? t('games.shortToday') : formatLocalDate(day, 'weekday', i18n.language)}
            </Text>
            <Text variant="subtitle" maxFontSizeMultiplier={1.3}>
              {formatLocalDate(day, nextDays.includes(day) ? 'dayOfMonth' : 'dayAndMonth', i18n.language)}
            </Text>
          </Pressable>
        ))}
      </View>
      <Pressable
        role="button"
        aria-label={t('organize.otherDate')}
        onPress={onOpenCalendar}
        className={clsx(TILE_CLASS, 'w-12', getSelectionClass(false))}
      >
        <Icon name="calendar" size={22} />
      </Pressable>
    </View>
  );
}
