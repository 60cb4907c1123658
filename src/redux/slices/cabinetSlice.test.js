import fc from 'fast-check';
import { itemFields } from '../../../test/app/cabinetItem';
import { createMemoryReminders } from '../../../test/app/memoryReminders';
import { createMemoryStore } from '../../../test/app/memoryStore';
import { holds } from '../../../test/support/property';
import { openSession } from '../../session/openSession';
import { cabinetItems } from '../../storage/collections/cabinet';
import { members } from '../../storage/collections/household';
import { sliceOf } from '../collectionSlice';
import {
  changeQuantity,
  deleteItem,
  reconcileReminders,
  saveItem,
  selectReminderProblem,
} from './cabinetSlice';
import { removeMember } from './householdSlice';

const HOUR_MS = 60 * 60 * 1000;

const newPhone = () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  const services = {
    keyValueStore: createMemoryStore(),
    reminders: createMemoryReminders(),
  };
  const phone = {
    ...services,
    restart: () => Object.assign(phone, openSession(services)),
    run: thunk => phone.store.dispatch(thunk),
    all: (collection = cabinetItems) =>
      sliceOf(collection).selectAll(phone.store.getState()),
    pendingIds: () =>
      [...phone.reminders.pending.values()]
        .flatMap(({ itemIds }) => itemIds)
        .sort(),
    wait: hours => {
      jest.setSystemTime(Date.now() + hours * HOUR_MS);
      return phone.reminders.deliver().flatMap(({ itemIds }) => itemIds);
    },
  };
  return phone.restart();
};

test('500 items share the 50 soonest days, and each is reminded once as the rest are topped up', async () => {
  const phone = newPhone();
  await phone.run(saveItem(itemFields('0')));
  const items = Array.from({ length: 500 }, (_, at) => ({
    ...phone.all()[0],
    id: String(at),
    expiry: new Date(Date.UTC(2027, 2 + (at % 70))).toISOString().slice(0, 7),
  }));
  await phone.run(sliceOf(cabinetItems).save(...items));
  await phone.run(reconcileReminders());
  expect(phone.reminders.pending.size).toBe(50);
  expect(phone.pendingIds()).toEqual(
    items
      .map(({ id }) => id)
      .filter(id => id % 70 < 50)
      .sort(),
  );

  const reminded = phone.wait(3 * 365 * 24);
  await phone.restart().run(reconcileReminders());
  expect([...reminded, ...phone.wait(4 * 365 * 24)].sort()).toEqual(
    items.map(({ id }) => id).sort(),
  );
});

test('a reminder that the scheduler refused is still owed after its day', async () => {
  const phone = newPhone();
  phone.reminders.fails = true;
  await phone.run(saveItem(itemFields('a')));
  expect(selectReminderProblem(phone.store.getState())).toBe('failed');
  phone.reminders.fails = false;
  phone.wait(80 * 24);
  await phone.restart().run(reconcileReminders());
  expect(phone.wait(48)).toEqual(['a']);
});

test('quick taps all count', async () => {
  const phone = newPhone();
  await phone.run(saveItem(itemFields('a')));
  await Promise.all(
    [1, 1, 1, -1].map(step => phone.run(changeQuantity('a', step))),
  );
  expect(phone.all()[0].quantity).toBe(22);
});

test('a removed person is archived if they have records, and otherwise forgotten', async () => {
  const phone = newPhone();
  const people = ['m', 'g'].map(id => ({
    id,
    name: id,
    isRemoved: false,
    updatedAt: new Date().toISOString(),
  }));
  await phone.run(sliceOf(members).save(...people));
  await phone.run(saveItem(itemFields('a', { memberId: 'm' })));
  phone.restart();
  await Promise.all(people.map(member => phone.run(removeMember(member))));
  expect(phone.all(members)).toMatchObject([{ id: 'm', isRemoved: true }]);
  expect(phone.all()).toMatchObject([{ memberId: 'm' }]);
});

test('no edits, restarts, clock changes or failures lose an item, or miss, double or orphan a reminder', async () => {
  const anyStep = fc.record({
    kind: fc.constantFrom(
      'save',
      'save',
      'save',
      'delete',
      'restart',
      'wait',
      'wait',
      'wipe',
      'permission',
    ),
    id: fc.constantFrom(...'abcdef'),
    fields: fc.record({
      expiry: fc.constantFrom('2026-12', '2027-01', '2027-02', '2027-04'),
      leadDays: fc.constantFrom(7, 30, 60),
      remind: fc.constantFrom(true, true, true, false),
      quantity: fc.integer({ min: 1, max: 99 }),
    }),
    hours: fc.constantFrom(-72, -5, 1, 13, 24, 200, 900),
    fault: fc.constantFrom(null, null, null, 'reads', 'writes', 'scheduler'),
  });

  await holds(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 20, maxLength: 50 }),
      async steps => {
        const phone = newPhone();
        const { keyValueStore, reminders } = phone;
        const saved = new Map();
        const owed = new Set();
        const works = thunk =>
          phone.run(thunk).then(
            () => true,
            () => false,
          );
        const breakDown = fault => {
          Object.assign(keyValueStore, {
            failsReads: fault === 'reads',
            failsWrites: fault === 'writes',
          });
          reminders.fails = fault === 'scheduler';
        };
        const actions = {
          save: async ({ id, fields }) => {
            const before = saved.get(id);
            if (await works(saveItem(itemFields(id, fields)))) {
              saved.set(id, itemFields(id, fields));
              if (!fields.remind) {
                owed.delete(id);
              } else if (
                ['remind', 'expiry', 'leadDays'].some(
                  name => before?.[name] !== fields[name],
                )
              ) {
                owed.add(id);
              }
            }
          },
          delete: async ({ id }) =>
            (await works(deleteItem(id))) &&
            [saved, owed].forEach(ids => ids.delete(id)),
          restart: () => phone.restart().run(reconcileReminders()),
          wait: ({ hours }) =>
            phone.wait(hours).forEach(id => expect(owed.delete(id)).toBe(true)),
          wipe: () => reminders.erase(),
          permission: () =>
            Object.assign(reminders, { isGranted: !reminders.isGranted }),
        };

        for (const step of steps) {
          breakDown(step.fault);
          await actions[step.kind](step);
          await phone.run(reconcileReminders());
          breakDown(null);
          await phone.run(reconcileReminders());

          expect(phone.all()).toHaveLength(saved.size);
          phone
            .all()
            .forEach(item => expect(item).toMatchObject(saved.get(item.id)));
          expect(phone.pendingIds()).toEqual(
            reminders.isGranted ? [...owed].sort() : [],
          );
          reminders.pending.forEach(({ date }) =>
            expect(date.getHours()).toBe(9),
          );
        }
      },
    ),
    80,
  );
});
