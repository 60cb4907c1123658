import { LONGEST_VALUE } from './records';

export const CACHE_CHARACTERS = 5 * 1000 * 1000;
export const CACHE_ANSWERS = 300;
const PREFIX = 'cache:';
const INDEX_KEY = `${PREFIX}index`;

const chunkKeysOf = ({ key, length }) =>
  Array.from(
    { length: Math.ceil(length / LONGEST_VALUE) },
    (_, at) => `${PREFIX}${at}:${key}`,
  );

/** Splits the index, newest first, into what fits and what doesn't. Lasting answers are placed first. */
const fit = entries => {
  const kept = [];
  const evicted = [];
  let characters = 0;
  for (const entry of [
    ...entries.filter(({ isLasting }) => isLasting),
    ...entries.filter(({ isLasting }) => !isLasting),
  ]) {
    characters += entry.length;
    (characters <= CACHE_CHARACTERS && kept.length < CACHE_ANSWERS
      ? kept
      : evicted
    ).push(entry);
  }
  return { kept, evicted };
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

  return {
    clear,

    /** `{value, savedAt}`, or null. Rejects if the answer is damaged. */
    read: async key => {
      const entry = (await loadIndex()).find(
        candidate => candidate.key === key,
      );
      if (!entry) {
        return null;
      }
      const chunkKeys = chunkKeysOf(entry);
      const chunks = await keyValueStore.getMany(chunkKeys);
      return {
        value: JSON.parse(chunkKeys.map(chunkKey => chunks[chunkKey]).join('')),
        savedAt: entry.savedAt,
      };
    },

    write: async (key, value, { isLasting = false } = {}) => {
      // Escaped, the halves of an emoji survive a cut between two chunks.
      const text = JSON.stringify(value).replace(
        /[\ud800-\udfff]/g,
        half => `\\u${half.charCodeAt(0).toString(16)}`,
      );
      const entry = {
        key,
        length: text.length,
        savedAt: Date.now(),
        isLasting,
      };
      const before = await loadIndex();
      const others = before.filter(other => other.key !== key);
      const { kept, evicted } = fit(
        text.length > CACHE_CHARACTERS ? others : [entry, ...others],
      );
      const chunks = kept.includes(entry)
        ? chunkKeysOf(entry).map((chunkKey, at) => [
            chunkKey,
            text.slice(at * LONGEST_VALUE, (at + 1) * LONGEST_VALUE),
          ])
        : [];
      const written = Object.fromEntries(chunks);

      const outdated = [
        ...evicted,
        ...before.filter(other => other.key === key),
      ]
        .flatMap(chunkKeysOf)
        .filter(chunkKey => !written[chunkKey]);
      await keyValueStore.removeMany(outdated);
      await keyValueStore.setMany({
        ...written,
        [INDEX_KEY]: JSON.stringify(kept),
      });
      index = kept;
    },
  };
};
