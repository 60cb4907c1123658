import once from 'lodash/once';
import { withinMs } from '../utils/withinMs';
import { isNotFound } from './http';

const SLOW_MS = 4000;

// Immer walks every new value that is not frozen, and an answer may have thousands of records.
const answerOf = ({ value, etag, savedAt }, isFromCache) => ({
  data: { value: Object.freeze(value), etag, savedAt, isFromCache },
});

/**
 * A query whose last answer is kept on the phone, and stands in when the API is slow, unreachable
 * or failing. An answer that has not changed is not sent again, and stays the same object.
 * Its data is `{value, savedAt, isFromCache}`; screens read it with `useAnswer`.
 * - `requestFor` gives `{url, params}`.
 * - A lasting answer is the last to be evicted.
 * - `patienceMs` is how long an empty screen waits for the API.
 * - `stillValid(value, now)` gives what may stand in of a kept value, or null.
 */
export const cachedQuery = (
  schema,
  requestFor,
  { isLasting = false, patienceMs = SLOW_MS, stillValid = value => value } = {},
) => ({
  structuralSharing: false,

  queryFn: async (argument, api, options, send) => {
    const { storage } = api.extra;
    const request = { ...requestFor(argument), schema };
    const key = request.url + JSON.stringify(request.params ?? {});
    const last = api.getState().backend.queries[api.queryCacheKey];
    const shown = last?.error ? null : last?.data;
    const readKept = once(async () => shown ?? storage.readCached(key, schema));
    const knownTag = shown ? shown.etag : await storage.readCachedTag(key);

    const accept = async ({ data, meta, error }) => {
      if (error) {
        return { error };
      }
      const known = meta.isUnchanged ? await readKept() : null;
      if (meta.isUnchanged && known?.etag !== knownTag) {
        return accept(await send(request));
      }
      const { value, etag } = known ?? { value: data, etag: meta.etag };
      storage.writeCached(key, value, { etag, isLasting });
      return answerOf({ value, etag, savedAt: Date.now() }, false);
    };

    const response = send({ ...request, knownTag });
    const fresh = response.then(accept);
    const prompt =
      (await withinMs(shown ? SLOW_MS : patienceMs, response)) && (await fresh);
    if (prompt?.data) {
      return prompt;
    }
    if (isNotFound(prompt?.error) && !isLasting) {
      storage.removeCached(key);
      return prompt;
    }
    const kept = await readKept();
    const value = kept && stillValid(kept.value, Date.now());
    if (!value) {
      return fresh;
    }
    const etag = value === kept.value ? kept.etag : undefined;
    return { ...answerOf({ ...kept, value, etag }, true), meta: { fresh } };
  },

  // The slow answer replaces the cached one when it comes, unless a later request was quicker.
  onQueryStarted: async (argument, { queryFulfilled, updateCachedData }) => {
    const late = await queryFulfilled.then(
      ({ meta }) => meta?.fresh,
      () => null,
    );
    if (late?.data) {
      updateCachedData(shown => (shown.isFromCache ? late.data : shown));
    }
  },
});
