import dayjs from 'dayjs';

/** A calendar date as YYYY-MM-DD, with no time or zone. String order is date order. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date that the device's calendar shows at `instant`. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

/** Counts calendar days, so a day of 23 or 25 hours is one day. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  // day() is 0 on Sunday, which ends the week.
  const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Returns the last of the seven days that begin on `startDate`. */
export function getWeekEnd(startDate: LocalDate): LocalDate {
  return addDays(startDate, DAYS_PER_WEEK - 1);
}

/** Returns the seven days that begin on `startDate`. */
export function listWeekDates(startDate: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(startDate, dayIndex));
}

export function getMillisecondsUntilMidnight(instant: Date): number {
  return dayjs(instant).add(1, 'day').startOf('day').diff(instant);
}
