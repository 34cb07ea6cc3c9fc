import type { DatePickerProps } from '@/core/services';
import dayjs from 'dayjs';

type Mode = DatePickerProps['mode'];

export function formatPickerValue(value: Date, mode: Mode): string {
  return dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

/** Like the native pickers, replaces only the date or only the time of `previousValue`. */
export function parsePickerValue(text: string, mode: Mode, previousValue: Date): Date {
  const date = mode === 'date' ? text : formatPickerValue(previousValue, 'date');
  const time = mode === 'time' ? text : formatPickerValue(previousValue, 'time');
  return new Date(`${date}T${time}`);
}
