import { getEarliestStartTime, listDayOptions, listTimeOptions } from '../scheduleOptions';

const getLocalTime = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();

test.each([
  [getLocalTime(5, 14, 20), getLocalTime(5, 14, 30)],
  [getLocalTime(5, 14, 21), getLocalTime(5, 15, 0)],
  [getLocalTime(5, 23, 40), getLocalTime(6, 0, 0)],
])('earliest start %# is a half hour at least 10 minutes away', (now, expected) => {
  expect(getEarliestStartTime(now)).toBe(expected);
});

test('another day keeps the time of day, unless that has passed', () => {
  const options = listDayOptions(getLocalTime(7, 9, 0), getLocalTime(5, 14, 0));

  expect(options.slice(0, 2)).toEqual([getLocalTime(5, 14, 30), getLocalTime(6, 9, 0)]);
});

test("today's times are those that remain", () => {
  const options = listTimeOptions(getLocalTime(5, 23, 0), getLocalTime(5, 22, 45));

  expect(options).toEqual([getLocalTime(5, 23, 0), getLocalTime(5, 23, 30)]);
});
