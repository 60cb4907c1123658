import assert from 'node:assert/strict';
import process from 'node:process';
import { beforeEach, test } from 'node:test';
import { dueDayOf, statusOf } from './expiry.js';
import { formValuesOf, itemFormSchema, stepQuantity } from './item.js';
import { planReminders } from './reminders.js';
import { searchItems } from './search.js';

const TODAY = '2027-01-07';
const plan = (item, now = `${TODAY}T10:00Z`, pendingIds = []) =>
  planReminders([{ remind: true, ...item }], {
    now: Date.parse(now),
    pendingIds,
    isAllowed: true,
  })[0];
const timeOf = ({ reminder }) =>
  reminder.time && new Date(reminder.time).toISOString().slice(0, 16);

beforeEach(() => {
  process.env.TZ = 'Europe/Sofia';
});

test('an item is expiring for its last 30 days, and expired after its month', () => {
  assert.deepEqual(
    ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map(day =>
      statusOf({ expiry: '2027-03' }, day),
    ),
    ['ok', 'expiring', 'expiring', 'expired'],
  );
});

test('the earlier of the printed and the opened date wins', () => {
  const opened = { on: TODAY, daysOfUse: 28 };
  assert.equal(dueDayOf({ expiry: '2028-05', opened }), '2027-02-04');
  assert.equal(dueDayOf({ expiry: '2027-01', opened }), '2027-01-31');
  assert.equal(dueDayOf({ expiry: '2028-02' }), '2028-02-29');
});

test("reminders are at 09:00 on the phone's clock, in summer time and in a new zone", () => {
  const march = plan({ expiry: '2027-03', leadDays: 7 });
  assert.equal(timeOf(march), '2027-03-24T07:00');
  assert.equal(
    timeOf(plan({ expiry: '2027-04', leadDays: 30 })),
    '2027-03-31T06:00',
  );
  process.env.TZ = 'Europe/London';
  assert.equal(timeOf(plan(march)), '2027-03-24T09:00');
});

test('a time that has passed moves to the next day, once', () => {
  const late = plan({ expiry: '2027-01', leadDays: 60 });
  assert.equal(timeOf(late), '2027-01-08T07:00');
  assert.equal(timeOf(plan(late, '2027-01-08T06:00Z')), '2027-01-08T07:00');
  const delivered = plan(late, '2027-01-08T08:00Z');
  assert.equal(timeOf(plan(delivered)), null);
  assert.equal(timeOf(plan({ ...delivered, leadDays: 7 })), '2027-01-24T07:00');
});

test('a late alarm is waited for, and one that the system dropped is set again', () => {
  const item = plan({ expiry: '2027-01', leadDays: 7 });
  const at = now => timeOf(plan(item, now, [item.notificationId]));
  assert.equal(at('2027-01-24T07:20Z'), '2027-01-24T07:00');
  assert.equal(at('2027-01-26T12:00Z'), '2027-01-27T07:00');
});

test('the form reads what people type, and names what is wrong', () => {
  const read = (name, value) => {
    const values = formValuesOf(
      { label: 'Аналгин', expiry: '2027-03' },
      TODAY,
      String,
    );
    const { data, error } = itemFormSchema(TODAY).safeParse({
      ...values,
      [name]: value,
    });
    return data
      ? data[name]
      : error.issues[0].message.replace('cabinet.errors.', '!');
  };
  const opened = (on, daysOfUse) =>
    read('opened', { isOpened: true, on, daysOfUse });
  assert.deepEqual(
    ['7,5', '7.5', '9999', '5,4x', '', '0', '10000'].map(text =>
      read('quantity', text),
    ),
    [7.5, 7.5, 9999, '!number', '!number', '!quantity', '!quantity'],
  );
  assert.deepEqual(
    ['1.2000', '12.2099', '12.1999', '1.2100', '13.27'].map(text =>
      read('expiry', text),
    ),
    ['2000-01', '2099-12', '!expiry', '!expiry', '!month'],
  );
  assert.deepEqual(
    [' ', 'я'.repeat(81)].map(text => read('label', text)),
    ['!label', '!label'],
  );
  assert.deepEqual(opened('7.1.27', '28'), { on: TODAY, daysOfUse: 28 });
  assert.deepEqual(
    [opened('8.1.27', '28'), opened('7.1.27', '2,5'), opened('', '1')],
    ['!future', '!daysOfUse', '!day'],
  );
  assert.equal(stepQuantity(1.1, -1), 0.1);
});

test('search looks in names and notes, in either alphabet', () => {
  const items = [
    { label: 'Аналгин 500', note: '' },
    { label: 'Paracetamol', note: 'в колата' },
  ];
  assert.deepEqual(searchItems(items, 'ANALG'), [items[0]]);
  assert.deepEqual(searchItems(items, 'парацет кола'), [items[1]]);
  assert.deepEqual(searchItems(items, 'аспирин'), []);
});
