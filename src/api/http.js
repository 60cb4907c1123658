import axios from 'axios';
import { errorSchema } from '@neven/domain/records/error';

export const createHttp = baseURL =>
  axios.create({
    baseURL,
    timeout: 15000,
    withCredentials: false,
    // A copy in the system's own cache would outlive "Delete all my data".
    headers: { 'cache-control': 'no-store' },
  });

export const OFFLINE_PROBLEM = { kind: 'offline' };

/** Only our API's own word counts: a proxy or a hotel's Wi-Fi may answer 404 too. */
export const isNotFound = problem => problem?.code === 'not_found';

/**
 * Every failure as `{kind, status, code, message}`. The kind is `offline`, `timeout`, `unreachable`,
 * `cancelled`, `refused` (4xx), `server` (5xx) or `malformed`.
 */
export const problemOf = error => {
  if (axios.isCancel(error)) {
    return { kind: 'cancelled' };
  }
  if (!axios.isAxiosError(error)) {
    return { kind: 'malformed' };
  }
  if (!error.response) {
    return {
      kind: ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code)
        ? 'timeout'
        : 'unreachable',
    };
  }
  const { status, data } = error.response;
  return {
    ...errorSchema.loose().safeParse(data).data,
    kind: status < 500 ? 'refused' : 'server',
    status,
  };
};
