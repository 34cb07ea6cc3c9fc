import { toDate, type PlainDate } from '@/core/format';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;

export type Frequency = (typeof FREQUENCIES)[number];
export type Weekday = (typeof WEEKDAYS)[number];

/** The parts of an `rrule`. The app only reads and writes them; the server computes the dates. */
export interface Rule {
  frequency: Frequency;
  interval: number;
  /** Empty means the weekday of the start date. */
  weekdays: Weekday[];
  count: number | null;
  until: PlainDate | null;
}

/** `text` has passed the server's validation or comes from `formatRule`. */
export function parseRule(text: string): Rule {
  const parts = new Map(text.split(';').map((part) => part.split('=') as [string, string]));
  return {
    frequency: parts.get('FREQ') as Frequency,
    interval: Number(parts.get('INTERVAL') ?? 1),
    weekdays: WEEKDAYS.filter((weekday) => parts.get('BYDAY')?.includes(weekday)),
    count: parts.has('COUNT') ? Number(parts.get('COUNT')) : null,
    until: parts.get('UNTIL')?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3') ?? null,
  };
}

export function formatRule({ frequency, interval, weekdays, count, until }: Rule): string {
  return [
    `FREQ=${frequency}`,
    interval > 1 && `INTERVAL=${interval}`,
    weekdays.length > 0 && `BYDAY=${WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).join(',')}`,
    count !== null && `COUNT=${count}`,
    until !== null && `UNTIL=${until.replaceAll('-', '')}`,
  ]
    .filter(Boolean)
    .join(';');
}

export function getWeekday(date: PlainDate): Weekday {
  return WEEKDAYS[(toDate(date).getDay() + 6) % 7] as Weekday;
}
