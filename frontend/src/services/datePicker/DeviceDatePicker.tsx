import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { colors } from '@/constants/theme';

import type { DatePickerProps } from './DatePicker';

const TIME_STEP_MIN = 5;

function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  // The dialog opens once: opening it again on a render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

// iOS has no picker dialog, and reports each step of a selection.
function IosDatePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selection, setSelection] = useState(value);
  return (
    <Sheet isOpen isContentDraggable={false} title={title} onClose={onCancel}>
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        minuteInterval={TIME_STEP_MIN}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.warning}
        textColor={colors.text}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
