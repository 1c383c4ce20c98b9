import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { colors, fonts, fontSizes, radii } from '@/constants/theme';
import { parseWallClock, getLocalDate, getLocalTime } from '@/features/schedule/wallClock';
import type { DatePickerProps } from '@/services/datePicker/DatePicker';

const INPUT_STYLE = {
  padding: 14,
  border: `2px solid ${colors.border}`,
  borderRadius: radii.control,
  background: colors.surface,
  color: colors.text,
  fontFamily: fonts.display,
  fontSize: fontSizes.title.size,
};

/** The browser's own date or time input, in a sheet. */
export function StandInDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [parts, setParts] = useState({ date: getLocalDate(value), time: getLocalTime(value) });
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        data-testid="date-picker"
        aria-label={title}
        type={mode}
        value={parts[mode]}
        min={minimumDate && getLocalDate(minimumDate)}
        max={maximumDate && getLocalDate(maximumDate)}
        style={INPUT_STYLE}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
      />
      <Button
        label={t('common.done')}
        isDisabled={parts[mode] === ''}
        onPress={() => onConfirm(parseWallClock(parts.date, parts.time))}
      />
    </Sheet>
  );
}
