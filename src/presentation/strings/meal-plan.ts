import { addDays, getWeekEnd, type LocalDate } from '@domain/meal-plan/local-date';
import { truncateText } from '@domain/text/character-count';
import dayjs from 'dayjs';
import { formatCount } from './common';

const NOTHING_PLANNED = 'Nothing planned';
const SUMMARY_TITLE_MAX_LENGTH = 40;

const RELATIVE_WEEK_NAMES = new Map([
  [-1, 'Last week'],
  [0, 'This week'],
  [1, 'Next week'],
]);

/** Returns, for example, "Jan 4 – 10" or "Mar 29 – Apr 4", with the year if it is not that of `today`. */
function formatWeekRange(startDate: LocalDate, today: LocalDate): string {
  const start = dayjs(startDate);
  const end = dayjs(getWeekEnd(startDate));
  const range = `${start.format('MMM D')} – ${end.format(end.isSame(start, 'month') ? 'D' : 'MMM D')}`;
  return end.isSame(today, 'year') ? range : `${range}, ${end.year()}`;
}

/** `weekOffset` counts weeks from the current one. */
function formatWeekSubtitle(
  startDate: LocalDate,
  today: LocalDate,
  weekOffset: number,
  { isMultiline = false } = {},
): string {
  const range = formatWeekRange(startDate, today);
  const relativeName = RELATIVE_WEEK_NAMES.get(weekOffset);
  return relativeName === undefined ? range : [relativeName, range].join(isMultiline ? '\n' : ' · ');
}

function formatDay(date: LocalDate): string {
  return dayjs(date).format('dddd, MMM D');
}

/** The visible text of a day badge, which an accessible name must include for voice control. */
function formatBadgeText(date: LocalDate): string {
  return dayjs(date).format('ddd D');
}

function findRelativeDayName(date: LocalDate, today: LocalDate): string | null {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : null;
}

function formatDaySummary([firstTitle, ...otherTitles]: readonly string[]): string {
  if (firstTitle === undefined) return NOTHING_PLANNED;
  const title = truncateText(firstTitle, SUMMARY_TITLE_MAX_LENGTH);
  return otherTitles.length === 0 ? title : `${title}, +${otherTitles.length}`;
}

export const mealPlanStrings = {
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  currentWeek: 'Back to this week',
  addToMealPlan: 'Add to meal plan',
  formatWeekRange,
  formatWeekSubtitle,
  formatRelativeDay: (date: LocalDate, today: LocalDate): string =>
    findRelativeDayName(date, today) ?? formatDay(date),
  /** For a row whose badge already shows the date. */
  formatDayName: (date: LocalDate, today: LocalDate): string =>
    findRelativeDayName(date, today) ?? dayjs(date).format('dddd'),
  formatDaySummary,
  formatMealCount: (count: number): string => (count === 0 ? NOTHING_PLANNED : formatCount(count, 'recipe')),
  formatWeekday: (date: LocalDate): string => dayjs(date).format('ddd'),
  formatDayOfMonth: (date: LocalDate): string => dayjs(date).format('D'),
  formatDay,
  formatBadgeText,
  formatPickerTitle: (date: LocalDate): string => `Plan ${formatDay(date)}`,
  formatPlanLabel: (date: LocalDate, isToday: boolean): string =>
    `Plan ${isToday ? 'today, ' : ''}${formatBadgeText(date)}`,
  formatMealLabel: (title: string, date: LocalDate): string => `${title}, ${formatDay(date)}`,
  formatRemoveLabel: (title: string, date: LocalDate): string => `Remove ${title} from ${formatDay(date)}`,
  formatPlanned: (count: number, date: LocalDate): string =>
    count === 1
      ? `Planned for ${formatDay(date)}`
      : `Planned ${formatCount(count, 'recipe')} for ${formatDay(date)}`,
  formatRemoved: (date: LocalDate): string => `Removed from ${formatDay(date)}`,
};
