import { getEarliestStartTime } from '../scheduleOptions';

const getLocalTime = (day, hour, minute) => new Date(2027, 0, day, hour, minute).getTime();

test.each([
  [getLocalTime(5, 14, 20), getLocalTime(5, 14, 30)],
  [getLocalTime(5, 14, 21), getLocalTime(5, 15, 0)],
  [getLocalTime(5, 23, 40), getLocalTime(6, 0, 0)],
])('earliest start %# is a half hour at least 10 minutes away', (now, expected) => {
  expect(getEarliestStartTime(now)).toBe(expected);
});
