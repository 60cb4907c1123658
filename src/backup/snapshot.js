import { z } from 'zod';
import { saveTogether, sliceOf } from '../redux/collectionSlice';
import { COLLECTIONS } from '../storage/collections';
import { upgradeRecord } from '../storage/defineCollection';
import { BackupProblem, orRefuse } from './backupFile';

const PERSONAL = COLLECTIONS.filter(({ inBackup }) => inBackup);

const snapshotSchema = z.object({
  createdAt: z.iso.datetime(),
  collections: z.record(
    z.string(),
    z.object({ version: z.int(), records: z.array(z.unknown()) }),
  ),
});

/** `{collection, records}` for each personal collection that has any. Rejects rather than leave one out. */
export const readPersonalData = () => async (dispatch, getState) => {
  const areRead = await Promise.all(
    PERSONAL.map(collection => dispatch(sliceOf(collection).load())),
  );
  if (areRead.includes(false)) {
    throw new BackupProblem('storage');
  }
  return PERSONAL.map(collection => ({
    collection,
    records: sliceOf(collection).selectAll(getState()),
  })).filter(({ records }) => records.length > 0);
};

export const selectDamagedCount = state =>
  PERSONAL.reduce(
    (sum, collection) => sum + sliceOf(collection).selectDamagedCount(state),
    0,
  );

export const needsPassphrase = parts =>
  parts.some(({ collection }) => collection.isSensitive);

export const toSnapshot = parts => ({
  createdAt: new Date().toISOString(),
  collections: Object.fromEntries(
    parts.map(({ collection: { name, version }, records }) => [
      name,
      { version, records },
    ]),
  ),
});

/** A snapshot as `{createdAt, parts}`, with every record checked and brought to today's version. */
export const fromSnapshot = value => {
  const { createdAt, collections } = orRefuse('damaged', () =>
    snapshotSchema.parse(value),
  );
  const parts = Object.entries(collections).map(
    ([name, { version, records }]) => {
      const collection = PERSONAL.find(known => known.name === name);
      if (!collection || version > collection.version) {
        throw new BackupProblem('newer');
      }
      return {
        collection,
        records: orRefuse('damaged', () =>
          records.map(record => upgradeRecord(collection, version, record)),
        ),
      };
    },
  );
  return { createdAt, parts };
};

/** Each part with `toSave`: its records that the phone lacks, or has in an older state. */
export const previewRestore = parts => async (dispatch, getState) => {
  await dispatch(readPersonalData());
  return parts.map(({ collection, records }) => ({
    collection,
    records,
    toSave: records.filter(record => {
      const present = sliceOf(collection).selectById(getState(), record.id);
      return (
        !present || Date.parse(record.updatedAt) > Date.parse(present.updatedAt)
      );
    }),
  }));
};

const merge = parts => async dispatch => {
  const preview = await dispatch(previewRestore(parts));
  await dispatch(
    saveTogether(
      preview.flatMap(({ collection, toSave }) =>
        toSave.map(record => [collection, record]),
      ),
    ),
  );
};

/** Merges the parts in one write, all or none, while nothing else changes their collections. It never removes anything. */
export const restore = parts =>
  PERSONAL.reduce(
    (thunk, collection) => sliceOf(collection).changing(thunk),
    merge(parts),
  );
