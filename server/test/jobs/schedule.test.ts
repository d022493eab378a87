import { expect, test } from 'vitest';
import { fromZonedTime } from 'date-fns-tz';
import { LONDON_TIME_ZONE } from '../../src/clock.ts';
import { SCHEDULE } from '../../src/jobs/schedule.ts';

test.each([
  ['winter', '2027-01-12'],
  ['the day the clocks go forward', '2027-03-28'],
  ['the day after the clocks go forward', '2027-03-29'],
  ['the day the clocks go back', '2027-10-31'],
  ['the day after the clocks go back', '2027-11-01'],
])('statistics are scheduled at London midnight: %s', (_description, date) => {
  const midnight = fromZonedTime(`${date}T00:00:00`, LONDON_TIME_ZONE);

  const dueItems = SCHEDULE.filter(({ match }) =>
    match({
      min: midnight.getUTCMinutes(),
      hour: midnight.getUTCHours(),
      date: midnight.getUTCDate(),
      month: midnight.getUTCMonth() + 1,
      dow: midnight.getUTCDay(),
    }),
  );

  expect(dueItems.map(({ task }) => task)).toEqual(['compute_statistics']);
});
