import difference from 'lodash/difference';
import { compiled } from '../utils/compiled';
import { APP_VERSION } from '../version';
import { LONGEST_VALUE } from './records';

export const CACHE_CHARACTERS = 5 * 1000 * 1000;
export const CACHE_ANSWERS = 300;
// An answer's time is shown to the minute, so polls need not each rewrite the index.
const RENEW_AFTER_MS = 60 * 1000;
const PREFIX = 'cache:';
const INDEX_KEY = `${PREFIX}index`;

const chunkKeysOf = ({ key, length }) =>
  Array.from(
    { length: Math.ceil(length / LONGEST_VALUE) },
    (_, at) => `${PREFIX}${at}:${key}`,
  );

/** What fits of an index that has the newest first. Lasting answers are placed before the others. */
const fit = entries => {
  let characters = 0;
  return [
    ...entries.filter(({ isLasting }) => isLasting),
    ...entries.filter(({ isLasting }) => !isLasting),
  ]
    .filter(({ length }) => {
      const fits = characters + length <= CACHE_CHARACTERS;
      characters += fits ? length : 0;
      return fits;
    })
    .slice(0, CACHE_ANSWERS);
};

/** The API's last answers, in chunks, within a fixed size. It can always be thrown away. */
export const createResponseCache = keyValueStore => {
  let index = null;

  const clear = async () => {
    index = null;
    await keyValueStore.removeMany(
      (await keyValueStore.getAllKeys()).filter(key => key.startsWith(PREFIX)),
    );
  };

  const loadIndex = async () => {
    if (!index) {
      const text = await keyValueStore.getItem(INDEX_KEY);
      try {
        index = JSON.parse(text ?? '[]').filter(
          ({ key, length }) => key && length > 0,
        );
      } catch {
        // Without an index, the chunks would never be evicted.
        await clear();
        index = [];
      }
    }
    return index;
  };

  const find = async key =>
    (await loadIndex()).find(entry => entry.key === key);
  const allBut = async key =>
    (await loadIndex()).filter(entry => entry.key !== key);

  /** Makes `entries` the index, writes `chunks`, and removes the chunks that no entry has any more. */
  const replaceIndex = async (entries, chunks = []) => {
    await keyValueStore.removeMany(
      difference(index.flatMap(chunkKeysOf), entries.flatMap(chunkKeysOf)),
    );
    index = index.filter(entry => entries.includes(entry));
    await keyValueStore.setMany({
      ...Object.fromEntries(chunks),
      [INDEX_KEY]: JSON.stringify(entries),
    });
    index = entries;
  };

  const remove = async key => replaceIndex(await allBut(key));

  const readTag = async key => {
    const entry = await find(key);
    return entry?.release === APP_VERSION ? entry.etag : null;
  };

  return {
    clear,
    remove,

    /** The ETag of an answer that this release kept. An earlier one may have left out fields. */
    readTag,

    /** `{value, etag, savedAt}`, or null. An answer that doesn't fit `schema` is thrown away. */
    read: async (key, schema) => {
      const entry = await find(key);
      if (!entry) {
        return null;
      }
      const chunkKeys = chunkKeysOf(entry);
      const chunks = await keyValueStore.getMany(chunkKeys);
      try {
        const text = chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
        const value = compiled(schema).parse(JSON.parse(text));
        return { value, etag: await readTag(key), savedAt: entry.savedAt };
      } catch {
        await remove(key);
        return null;
      }
    },

    write: async (key, value, { etag, isLasting = false } = {}) => {
      const savedAt = Date.now();
      const others = await allBut(key);
      if (etag && etag === (await readTag(key))) {
        const same = await find(key);
        if (Math.abs(savedAt - same.savedAt) >= RENEW_AFTER_MS) {
          await replaceIndex([{ ...same, savedAt }, ...others]);
        }
        return;
      }

      // Escaped, the halves of an emoji survive a cut between two chunks.
      const text = JSON.stringify(value).replace(
        /[\ud800-\udfff]/g,
        half => `\\u${half.charCodeAt(0).toString(16)}`,
      );
      const { length } = text;
      const entry = {
        key,
        length,
        savedAt,
        isLasting,
        etag,
        release: APP_VERSION,
      };
      const kept = fit(length > CACHE_CHARACTERS ? others : [entry, ...others]);
      await replaceIndex(
        kept,
        (kept.includes(entry) ? chunkKeysOf(entry) : []).map((chunkKey, at) => [
          chunkKey,
          text.slice(at * LONGEST_VALUE, (at + 1) * LONGEST_VALUE),
        ]),
      );
    },
  };
};
