/** @jest-environment ./tests/support/time-zone-environment.js */
import {
  addDays,
  getMillisecondsUntilMidnight,
  getWeekStart,
  listWeekDates,
  toLocalDate,
} from '../local-date';

const HOUR_MS = 3_600_000;
const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';
// Its clocks change at midnight, so one day a year has no 00:00.
const SANTIAGO = 'America/Santiago';

function getUtcOffsetHours(instant: Date) {
  return -instant.getTimezoneOffset() / 60;
}

describe('toLocalDate', () => {
  it.each([
    [LOS_ANGELES, '2027-01-08T23:00:00-08:00', -8, '2027-01-08'],
    [LOS_ANGELES, '2026-12-31T23:00:00-08:00', -8, '2026-12-31'],
    [AUCKLAND, '2027-01-08T23:00:00+13:00', 13, '2027-01-08'],
    [AUCKLAND, '2027-01-11T00:30:00+13:00', 13, '2027-01-11'],
    [AUCKLAND, '2027-01-01T00:00:00+13:00', 13, '2027-01-01'],
  ])('gives the calendar date in %s at %s', (timeZone, timestamp, expectedOffset, expectedDate) => {
    setTimeZone(timeZone);
    const instant = new Date(timestamp);

    expect(getUtcOffsetHours(instant)).toBe(expectedOffset);
    expect(toLocalDate(instant)).toBe(expectedDate);
  });
});

describe.each([LOS_ANGELES, AUCKLAND, SANTIAGO])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['a Monday', '2027-01-04', '2027-01-04'],
    ['a Sunday', '2027-01-10', '2027-01-04'],
    ['New Year', '2027-01-01', '2026-12-28'],
    ['a leap day', '2028-02-29', '2028-02-28'],
  ])('starts the week of %s on the Monday on or before it', (_, date, expectedStart) => {
    expect(getWeekStart(date)).toBe(expectedStart);
  });

  it('steps through a year without skipping or repeating a date', () => {
    const expectedDates = Array.from({ length: 367 }, (_, dayIndex) =>
      new Date(Date.UTC(2026, 11, 31 + dayIndex)).toISOString().slice(0, 10),
    );

    expect(expectedDates.slice(0, -1).map((date) => addDays(date, 1))).toEqual(expectedDates.slice(1));
    expect(expectedDates.slice(7).map((date) => addDays(date, -7))).toEqual(expectedDates.slice(0, -7));
  });
});

describe.each([
  [LOS_ANGELES, '2027-03-14', 23, '03-08 03-09 03-10 03-11 03-12 03-13 03-14'],
  [LOS_ANGELES, '2027-11-07', 25, '11-01 11-02 11-03 11-04 11-05 11-06 11-07'],
  [AUCKLAND, '2027-04-04', 25, '03-29 03-30 03-31 04-01 04-02 04-03 04-04'],
  [AUCKLAND, '2027-09-26', 23, '09-20 09-21 09-22 09-23 09-24 09-25 09-26'],
  [SANTIAGO, '2024-09-08', 23, '09-02 09-03 09-04 09-05 09-06 09-07 09-08'],
])('when the clocks change in %s on %s', (timeZone, date, expectedHourCount, expectedDays) => {
  beforeEach(() => setTimeZone(timeZone));

  it(`counts ${expectedHourCount} hours until midnight`, () => {
    expect(getMillisecondsUntilMidnight(new Date(`${date}T00:00`))).toBe(expectedHourCount * HOUR_MS);
  });

  it('lists Monday to Sunday', () => {
    const days = listWeekDates(getWeekStart(date)).map((weekDate) => weekDate.slice(5));

    expect(days.join(' ')).toBe(expectedDays);
  });
});
