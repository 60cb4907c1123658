/* eslint-env node */
import { randomBytes } from 'node:crypto';
import { itemFields } from '../../test/app/cabinetItem';
import { createMemoryReminders } from '../../test/app/memoryReminders';
import { createMemoryStore } from '../../test/app/memoryStore';
import encryptedV1 from '../../test/fixtures/backup-v1-encrypted.json';
import plainV1 from '../../test/fixtures/backup-v1.json';
import storedV1 from '../../test/fixtures/stored-cabinet-v1.json';
import { saveItem } from '../redux/slices/cabinetSlice';
import { createStore } from '../redux/store';
import { checkBackup, openBackup, sealBackup } from './backupFile';
import { saveBackup } from './saveBackup';
import { fromSnapshot, readPersonalData, restore } from './snapshot';

const PASSPHRASE = 'невен и лайка';

const newPhone = () => {
  const keyValueStore = createMemoryStore();
  const backupFiles = {
    save: async (name, text) => text,
    randomBytes: async count => Uint8Array.from(randomBytes(count)),
  };
  const { dispatch } = createStore({
    keyValueStore,
    backupFiles,
    reminders: createMemoryReminders(),
  });
  return {
    dispatch,
    keyValueStore,
    stored: () =>
      Object.fromEntries(
        [...keyValueStore.values].map(([key, text]) => [key, JSON.parse(text)]),
      ),
    restore: async (text, passphrase) =>
      dispatch(
        restore(
          fromSnapshot(await openBackup(checkBackup(text), passphrase)).parts,
        ),
      ),
  };
};

const resealed = change => {
  const snapshot = JSON.parse(plainV1.content);
  change(snapshot.collections);
  return sealBackup(snapshot, {});
};

// The fixtures are what the first release wrote. Never edit them: add new ones.
test.each([plainV1, encryptedV1])(
  'a version 1 file is restored, and twice makes no duplicates (%#)',
  async file => {
    const phone = newPhone();
    await phone.restore(
      JSON.stringify(file),
      `${PASSPHRASE.normalize('NFD')} `,
    );
    await phone.restore(
      `\ufeff${JSON.stringify(plainV1, null, 2).replaceAll('\n', '\r\n')}`,
    );
    expect(phone.stored()).toEqual(storedV1);
  },
);

test('a merge keeps the later edit, in either direction, and what only the phone has', async () => {
  const [edited, other] = [newPhone(), newPhone()];
  await other.restore(JSON.stringify(plainV1));
  await other.dispatch(saveItem(itemFields('own')));
  await edited.dispatch(saveItem(itemFields('drops', { quantity: 3 })));
  await edited.restore(JSON.stringify(plainV1));
  await other.restore(await edited.dispatch(saveBackup('')));
  expect(other.stored()).toMatchObject({
    'record:cabinetItems:drops': { record: { quantity: 3 } },
    'record:cabinetItems:own': {},
  });
});

test('lab results leave the phone only encrypted', async () => {
  const at = '2026-01-07T10:00:00.000Z';
  const report = {
    id: 'blood',
    memberId: null,
    testDate: null,
    source: 'pdf',
    pageCount: 1,
    files: [],
    status: 'done',
    error: null,
    errorPage: null,
    markers: [],
    createdAt: at,
    updatedAt: at,
  };
  const [phone, next] = [newPhone(), newPhone()];
  await phone.restore(
    await resealed(all =>
      Object.assign(all, { labReports: { version: 1, records: [report] } }),
    ),
  );
  await expect(phone.dispatch(saveBackup(''))).rejects.toMatchObject({
    kind: 'unprotected',
  });
  const text = await phone.dispatch(saveBackup(PASSPHRASE));
  expect(text).not.toMatch(/blood|labReports/);
  await next.restore(text, PASSPHRASE);
  expect(next.stored()).toEqual(phone.stored());
});

test.each([
  ['foreign', () => '%PDF-1.7'],
  ['damaged', () => JSON.stringify(plainV1).slice(0, -40)],
  ['damaged', () => JSON.stringify(plainV1).replace('7.5', '9.5')],
  [
    'damaged',
    () =>
      JSON.stringify({ ...encryptedV1, content: encryptedV1.content.slice(2) }),
  ],
  [
    'damaged',
    () => resealed(all => all.members.records.push({ id: 'nameless' })),
  ],
  ['newer', () => JSON.stringify({ format: plainV1.format, version: 2 })],
  ['newer', () => resealed(all => Object.assign(all.members, { version: 99 }))],
  ['newer', () => resealed(all => Object.assign(all, { pets: all.members }))],
  ['passphrase', () => JSON.stringify(encryptedV1)],
])(
  'a file is refused as %s, and nothing is touched (%#)',
  async (kind, write) => {
    const phone = newPhone();
    await expect(
      phone.restore(await write(), 'друга парола'),
    ).rejects.toMatchObject({ kind });
    expect(phone.stored()).toEqual({});
  },
);

test('an edit that is being saved during a restore is not replaced by the older record', async () => {
  const phone = newPhone();
  const { parts } = fromSnapshot(JSON.parse(plainV1.content));
  const { collection, records } = parts.find(
    part => part.collection.name === 'cabinetItems',
  );
  const old = { ...records[0], updatedAt: '2020-01-01T00:00:00.000Z' };
  const { setMany } = phone.keyValueStore;
  let restoring;
  phone.keyValueStore.setMany = async entries => {
    restoring ??= phone.dispatch(restore([{ collection, records: [old] }]));
    await new Promise(resolve => setTimeout(resolve));
    return setMany(entries);
  };

  await phone.dispatch(readPersonalData());
  await phone.dispatch(saveItem(itemFields(old.id, { note: 'нова' })));
  await restoring;
  expect(phone.stored()[`record:cabinetItems:${old.id}`].record.note).toBe(
    'нова',
  );
});
