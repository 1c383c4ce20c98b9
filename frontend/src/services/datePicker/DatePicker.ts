import type { ComponentType } from 'react';

/** Dates are wall-clock values in the device's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that opens when it mounts. Unmount it in `onConfirm` and `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
