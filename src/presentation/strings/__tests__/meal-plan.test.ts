import { mealPlanStrings } from '../meal-plan';

const TODAY = '2027-01-08';

describe('mealPlanStrings', () => {
  it.each([
    ['2027-01-04', 0, 'This week · Jan 4 – 10'],
    ['2026-12-28', -1, 'Last week · Dec 28 – Jan 3'],
    ['2027-01-11', 1, 'Next week · Jan 11 – 17'],
    ['2027-03-29', 12, 'Mar 29 – Apr 4'],
    ['2026-12-21', -2, 'Dec 21 – 27, 2026'],
    ['2027-12-27', 51, 'Dec 27 – Jan 2, 2028'],
  ])('describes the week of %s, at offset %i, as "%s"', (startDate, weekOffset, expectedText) => {
    expect(mealPlanStrings.formatWeekSubtitle(startDate, TODAY, weekOffset)).toBe(expectedText);
  });

  it('puts the date range on its own line when isMultiline is true', () => {
    expect(mealPlanStrings.formatWeekSubtitle('2027-01-04', TODAY, 0, { isMultiline: true })).toBe(
      'This week\nJan 4 – 10',
    );
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-10', 'Sunday, Jan 10'],
  ])('names %s "%s"', (date, expectedText) => {
    expect(mealPlanStrings.formatRelativeDay(date, TODAY)).toBe(expectedText);
  });
});
