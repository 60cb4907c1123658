import { createApi } from '@reduxjs/toolkit/query/react';
import { OFFLINE_PROBLEM, problemOf } from './http';

export const selectIsOnline = state => state.backend.config.online;
export const selectIsInForeground = state => state.backend.config.focused;

/** Sends an axios request, and holds its answer to `schema`. */
const baseQuery = async (
  { schema, ...request },
  { extra, getState, signal },
) => {
  if (!selectIsOnline(getState())) {
    return { error: OFFLINE_PROBLEM };
  }
  try {
    const { data } = await extra.http.request({ signal, ...request });
    return { data: schema.parse(data) };
  } catch (error) {
    return { error: problemOf(error) };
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
