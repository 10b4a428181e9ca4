import { runInThisContext } from 'node:vm';
import { getToday } from '../../../src/services/dates.js';
import { refreshNotifications } from '../../../src/services/reminders/notificationPermission.js';
import { planNotifications } from '../../../src/services/reminders/notificationPlan.js';
import { syncNotifications } from '../../../src/services/reminders/notificationSync.js';
import {
  computeNextDueDate,
  computeSnoozedDueDate,
  computeWarrantyEndDate,
  countDaysBetween,
} from '../../../src/services/reminders/schedule.js';
import { addFilterTask } from '../../support/reminderFixtures.js';
import { addTeardownTask } from '../../support/teardown.js';
import { createTestAdapters, openTestLibrary } from '../../support/testLibrary.js';

/** Sets the time zone for one test. Jest gives tests a copy of process.env, which Node does not watch. */
function setTimeZone(timeZone) {
  const environment = runInThisContext('process.env');
  const previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timeZone;
  addTeardownTask(() => {
    environment.TZ = previousTimeZone;
  });
}

function formatFireTimes(notifications) {
  return notifications.map(({ fireTime }) => new Date(fireTime).toISOString());
}

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
describe.each([
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a warranty ends on the day of the month on which it began', () => {
    expect(computeWarrantyEndDate('2024-03-01', 24)).toBe('2026-03-01');
  });

  test('a daily task visits each day of a leap year once', () => {
    const dueDates = ['2024-01-01'];
    while (dueDates.length <= 366) dueDates.push(computeNextDueDate(dueDates.at(-1), 1));

    expect([new Set(dueDates).size, dueDates.at(-1)]).toEqual([367, '2025-01-01']);
  });

  test('a snooze across a clock change is 7 days', () => {
    const dueDates = ['2025-03-08', '2025-03-29', '2025-09-06', '2025-10-25', '2025-11-01'];

    expect(dueDates.map((date) => computeSnoozedDueDate(date, date))).toEqual([
      '2025-03-15',
      '2025-04-05',
      '2025-09-13',
      '2025-11-01',
      '2025-11-08',
    ]);
  });

  test('the days between winter and summer are whole', () => {
    expect(countDaysBetween('2025-01-01', '2025-07-01')).toBe(181);
  });
});

test.each([
  ['America/Los_Angeles', '2025-04-04'],
  ['Pacific/Kiritimati', '2025-04-05'],
])('at 02:00 UTC on 5 April, today in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getToday({ clock: { getCurrentTime: () => new Date('2025-04-05T02:00Z') } })).toBe(expected);
});

test('notifications stay at 09:00 local time across a clock change', () => {
  setTimeZone('America/New_York');
  const task = { id: 'task', kind: 'maintenance', dueDate: '2025-03-08' };

  expect(formatFireTimes(planNotifications([task], new Date('2025-03-01T00:00Z'), String))).toEqual([
    '2025-03-08T14:00:00.000Z',
    '2025-03-15T13:00:00.000Z',
  ]);
});

test('a return to the foreground reschedules notifications for a new time zone', async () => {
  setTimeZone('Europe/Berlin');
  const context = await openTestLibrary(
    createTestAdapters({ controls: { notificationPermission: 'granted' } }),
  );
  await addFilterTask(context, { lastDone: '2025-04-05' });
  await syncNotifications(context);

  setTimeZone('Asia/Tokyo');
  refreshNotifications(context);
  await context.stopBackgroundTasks();

  expect(formatFireTimes(await context.notifier.listScheduledNotifications())).toEqual([
    '2025-07-04T00:00:00.000Z',
    '2025-07-11T00:00:00.000Z',
  ]);
});
