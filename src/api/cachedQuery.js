import { withinMs } from '../utils/withinMs';

const SLOW_MS = 4000;

/**
 * A query whose last answer is kept on the phone, and stands in when the API is slow, unreachable
 * or failing. `requestFor` gives `{url, params}`. A lasting answer is the last to be evicted.
 * Its data is `{value, savedAt, isFromCache}`; screens read it with `useAnswer`.
 */
export const cachedQuery = (
  schema,
  requestFor,
  { isLasting = false, patienceMs = SLOW_MS } = {},
) => ({
  queryFn: async (argument, { extra: { storage } }, options, send) => {
    const request = requestFor(argument);
    const key = request.url + JSON.stringify(request.params ?? {});

    const fresh = send({ ...request, schema }).then(
      ({ data: value, error }) => {
        if (error) {
          return { error };
        }
        storage.writeCached(key, value, { isLasting });
        return { data: { value, savedAt: Date.now(), isFromCache: false } };
      },
    );
    const prompt = await withinMs(patienceMs, fresh);
    if (prompt?.data) {
      return prompt;
    }
    const cached = await storage.readCached(key);
    const checked = cached && schema.safeParse(cached.value);
    return checked?.success
      ? {
          data: {
            value: checked.data,
            savedAt: cached.savedAt,
            isFromCache: true,
          },
          meta: { fresh },
        }
      : fresh;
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
