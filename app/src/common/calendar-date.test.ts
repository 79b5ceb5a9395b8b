import { execFileSync } from 'node:child_process';

// A process has one time zone, and Jest cannot change its own.
const ROUND_TRIPS = `
  import { calendarDateOf, formatCalendarDate, localNoonOf } from './calendar-date.ts';
  const pickedOnce = calendarDateOf(localNoonOf('2025-01-01'));
  const pickedTwice = calendarDateOf(localNoonOf(pickedOnce));
  console.log(pickedTwice, formatCalendarDate(pickedTwice));
`;

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  '1 January, picked twice in %s, is still 1 January',
  (timeZone) => {
    const printed = execFileSync(process.execPath, ['--no-warnings', '--eval', ROUND_TRIPS], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone, LC_ALL: 'en_US' },
      encoding: 'utf8',
    });

    expect(printed.trim()).toBe('2025-01-01 Jan 1, 2025');
  },
);
