import { basename } from 'node:path';
import { unescape } from 'node:querystring';
import { inSofia } from '@neven/domain/sofiaTime';
import { Refusal } from '../../refusal.js';
import { saveScratchFile } from './scratchFile.js';
import { MEGABYTE } from './zip.js';

const MOST_BYTES = 512 * MEGABYTE;
const PATIENCE_MS = 10 * 60 * 1000;

export const isAddress = text => /^https?:\/\//i.test(text);

/** Fills in `{date}` as 2027-01-07, or in a spelling such as `{date:MM_YYYY}`. */
export const withDate = (address, time) =>
  address.replace(/\{date(?::([YMD._/-]+))?\}/g, (_, spelling = 'YYYY-MM-DD') =>
    inSofia(time).format(spelling),
  );

/** An address without its query and password, which may be secret. */
export const labelOfAddress = address =>
  unescape(address.replace(/^https?:\/\/([^/]*@)?|[?#].*/gi, ''));

/** `fetch` refuses an address with a password in it, and takes one as a header. */
const requestFor = address => {
  const url = new URL(address);
  const login = unescape(`${url.username}:${url.password}`);
  url.username = url.password = '';
  return new Request(url, {
    headers:
      login === ':'
        ? {}
        : { authorization: `Basic ${Buffer.from(login).toString('base64')}` },
  });
};

/** Fetches an address into a temporary file: `{name, path, modifiedAt, remove}`. */
export const download = async address => {
  const label = labelOfAddress(address);
  try {
    const response = await fetch(requestFor(address), {
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (response.status !== 200) {
      await response.body?.cancel();
      throw new Refusal(
        response.status === 404 ? 'not_published' : 'download_failed',
        `${label} answered ${response.status}.`,
      );
    }
    return {
      ...(await saveScratchFile(response.body, {
        declaredBytes: response.headers.get('content-length'),
        mostBytes: MOST_BYTES,
      })),
      name: basename(labelOfAddress(response.url)),
      modifiedAt: Date.parse(response.headers.get('last-modified')) || null,
    };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'download_failed',
          `${label} can't be fetched (${error.cause?.code ?? error.name}).`,
        );
  }
};
