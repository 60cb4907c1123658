import { compiled } from '../utils/compiled';

/**
 * A kind of record kept on the phone. Each record has a text `id`.
 * - `schema` checks a record on every read and write.
 * - `migrations[n]` turns a record of version n + 1 into one of the next. Only ever append.
 * - `inBackup` is false for what belongs to this phone alone.
 * - `isSensitive` makes a backup that holds any such record need a passphrase.
 */
export const defineCollection = ({
  name,
  schema,
  migrations = [],
  inBackup = true,
  isSensitive = false,
}) => ({
  name,
  schema,
  migrations,
  inBackup,
  isSensitive,
  version: migrations.length + 1,
});

/** A record of any earlier version, as today's. Throws if it is damaged, or from a later release. */
export const upgradeRecord = (collection, version, record) => {
  if (
    !Number.isInteger(version) ||
    version < 1 ||
    version > collection.version
  ) {
    throw new RangeError(`${collection.name} has no version ${version}`);
  }
  return compiled(collection.schema).parse(
    collection.migrations
      .slice(version - 1)
      .reduce((older, migrate) => migrate(older), record),
  );
};
