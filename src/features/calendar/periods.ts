import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  toDate,
  type PlainDate,
} from '@/core/format';

/** `month` shows a month's grid above the selected day, and `day` only that day's week. */
export type CalendarView = 'month' | 'day';

export function getMonthStart(date: PlainDate): PlainDate {
  return `${date.slice(0, 7)}-01`;
}

export function isSameMonth(first: PlainDate, second: PlainDate): boolean {
  return getMonthStart(first) === getMonthStart(second);
}

/** The weeks that `view` shows for `date`, each from Monday to Sunday. */
export function listWeeks(view: CalendarView, date: PlainDate): PlainDate[][] {
  const monthStart = getMonthStart(date);
  const firstDate = getWeekStart(view === 'day' ? date : monthStart);
  const dayCount = view === 'day' ? DAYS_PER_WEEK : countDaysBetween(firstDate, addMonths(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** The date to select after paging. A month opens on today if it has that day, and otherwise on its first. */
export function shiftDate(view: CalendarView, date: PlainDate, step: -1 | 1, today: PlainDate): PlainDate {
  if (view === 'day') {
    return addDays(date, step * DAYS_PER_WEEK);
  }
  const monthStart = addMonths(getMonthStart(date), step);
  return isSameMonth(monthStart, today) ? today : monthStart;
}

/** All weeks of the month, and two more days at each end for all-day tasks of a dog in another time zone. */
export function getLoadRange(monthStart: PlainDate): { since: Date; until: Date } {
  const lastWeekStart = getWeekStart(addDays(addMonths(monthStart, 1), -1));
  return {
    since: toDate(addDays(getWeekStart(monthStart), -2)),
    until: toDate(addDays(lastWeekStart, DAYS_PER_WEEK + 2)),
  };
}
