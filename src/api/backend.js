import { createApi } from '@reduxjs/toolkit/query/react';
import { compiled } from '../utils/compiled';
import { OFFLINE_PROBLEM, problemOf } from './http';

export const selectIsOnline = state => state.backend.config.online;
export const selectIsInForeground = state => state.backend.config.focused;

const UNCHANGED = { data: null, meta: { isUnchanged: true } };

/** Sends an axios request, and holds its answer to `schema`, unless its ETag is still `knownTag`. */
const baseQuery = async (
  { schema, knownTag, ...request },
  { extra, getState, signal },
) => {
  if (!selectIsOnline(getState())) {
    return { error: OFFLINE_PROBLEM };
  }
  try {
    const { data, headers } = await extra.http.request({
      signal,
      ...request,
      headers: { ...request.headers, 'if-none-match': knownTag },
    });
    // The system's own HTTP cache may have turned a 304 into a 200.
    return knownTag && headers.etag === knownTag
      ? UNCHANGED
      : { data: compiled(schema).parse(data), meta: { etag: headers.etag } };
  } catch (error) {
    return knownTag && error.response?.status === 304
      ? UNCHANGED
      : { error: problemOf(error) };
  }
};

/** Each resource's file adds its endpoints to this. */
export const backend = createApi({
  reducerPath: 'backend',
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
});
