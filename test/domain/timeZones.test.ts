import { execFileSync } from 'node:child_process';

const SCRIPT = `
  const dates = require('./src/domain/dates.ts');
  console.log(JSON.stringify([
    dates.getLondonDate('2027-01-11T23:30:00Z'),
    dates.formatDate('2027-01-10'),
    dates.formatDateTime('2027-07-01T23:30:00Z'),
    dates.formatDateTime('2027-03-14T02:30:00Z'),
    dates.formatDateTime('2027-03-28T01:30:00Z'),
    dates.countDaysBetween('2027-03-01', '2027-11-30'),
    dates.getNextLondonMidnight('2027-07-01T12:00:00Z'),
  ]));
`;

// Jest cannot change its own process's time zone, so each case runs in a child process.
// 02:30 does not exist in Los Angeles on 14 March 2027, nor in Paris on 28 March.
it.each(['America/Los_Angeles', 'Europe/Paris', 'Pacific/Auckland'])(
  'gives UK dates and times on a phone set to %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual([
      '2027-01-11',
      '10 Jan 2027',
      '2 Jul 2027 at 00:30',
      '14 Mar 2027 at 02:30',
      '28 Mar 2027 at 02:30',
      274,
      '2027-07-01T23:00:00.000Z',
    ]);
  },
);
