import {
  computeNextDueDate,
  computeReminderState,
  computeSnoozedDueDate,
  computeWarrantyEndDate,
  computeWarrantyStatus,
} from '../../../src/services/reminders/schedule.js';

describe('computeWarrantyEndDate', () => {
  test.each([
    ['adds whole months', '2024-03-01', 24, '2026-03-01'],
    ['clamps to a leap day', '2024-01-31', 1, '2024-02-29'],
    ['clamps a leap day to 28 February', '2024-02-29', 12, '2025-02-28'],
    ['clamps to a 30-day month', '2025-08-31', 1, '2025-09-30'],
    ['gives no date without a purchase date', null, 24, null],
    ['gives no date without a length', '2024-03-01', null, null],
    ['gives no date for 0 months', '2024-03-01', 0, null],
  ])('%s', (_, purchaseDate, warrantyMonths, expected) => {
    expect(computeWarrantyEndDate(purchaseDate, warrantyMonths)).toBe(expected);
  });
});

describe('computeNextDueDate', () => {
  test.each([
    ['adds the interval', '2025-04-05', 90, '2025-07-04'],
    ['counts a leap day', '2024-02-28', 2, '2024-03-01'],
    ['crosses a year end', '2024-12-31', 1, '2025-01-01'],
  ])('%s', (_, lastDone, intervalDays, expected) => {
    expect(computeNextDueDate(lastDone, intervalDays)).toBe(expected);
  });
});

describe('computeSnoozedDueDate on 2025-04-05', () => {
  test.each([
    ['moves a due date 7 days', '2025-04-05', '2025-04-12'],
    ['moves a future date 7 days', '2025-05-01', '2025-05-08'],
    ['moves a date 6 days overdue to tomorrow', '2025-03-30', '2025-04-06'],
    ['counts from today if the date would be today', '2025-03-29', '2025-04-12'],
    ['counts from today if the date would stay overdue', '2025-03-01', '2025-04-12'],
  ])('%s', (_, dueDate, expected) => {
    expect(computeSnoozedDueDate(dueDate, '2025-04-05')).toBe(expected);
  });
});

describe('computeReminderState', () => {
  const task = { kind: 'maintenance', dueDate: '2025-04-05', lastDone: '2025-01-05', snoozeDate: null };
  const snoozedTask = { ...task, snoozeDate: '2025-03-29' };
  const warranty = {
    kind: 'warranty',
    dueDate: '2025-04-05',
    warrantyEndDate: '2025-04-05',
    creationDate: '2025-01-01',
    lastDone: null,
  };

  test.each([
    ['a task before its due date', 'scheduled', task, '2025-04-04'],
    ['a task on its due date', 'due', task, '2025-04-05'],
    ['a task after its due date', 'overdue', task, '2025-04-06'],
    ['a snoozed task before its due date', 'snoozed', snoozedTask, '2025-04-04'],
    ['a snoozed task on its due date', 'due', snoozedTask, '2025-04-05'],
    ['a warranty that ended after it was saved', 'overdue', warranty, '2025-04-06'],
    ['a warranty saved on its last day', 'due', { ...warranty, creationDate: '2025-04-05' }, '2025-04-05'],
    ['a warranty saved after its end', 'expired', { ...warranty, creationDate: '2025-04-06' }, '2025-04-06'],
    ['a warranty marked done', 'done', { ...warranty, lastDone: '2025-04-01' }, '2025-04-06'],
  ])('%s is %s', (_, expected, reminder, today) => {
    expect(computeReminderState(reminder, today)).toBe(expected);
  });
});

describe('computeWarrantyStatus', () => {
  const product = { purchaseDate: '2025-01-01', warrantyMonths: 12 };

  test.each([
    ['2024-12-01', { status: 'active', elapsedFraction: 0 }],
    ['2025-11-01', { status: 'active', remainingDays: 61 }],
    ['2025-11-02', { status: 'ending', remainingDays: 60 }],
    ['2026-01-01', { status: 'ending', remainingDays: 0, elapsedFraction: 1 }],
    ['2026-01-02', { status: 'expired', elapsedFraction: 1 }],
  ])('on %s gives %j', (today, expected) => {
    expect(computeWarrantyStatus(product, today)).toMatchObject(expected);
  });

  test('is null without a warranty', () => {
    expect(computeWarrantyStatus({ ...product, warrantyMonths: null }, '2025-04-05')).toBeNull();
  });
});
