import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import { mapInTurns } from '../mapInTurns.js';

const tagOf = plain => `W/"${hash('sha1', plain, 'base64url')}"`;

const prepareText = async text => {
  const plain = Buffer.from(text);
  return {
    plain,
    gzipped: await promisify(gzip)(plain),
    etag: tagOf(plain),
  };
};

/** An answer that is serialised, compressed and tagged once, for many requests. */
export const prepareJson = value => prepareText(JSON.stringify(value));

/** The same for a list of megabytes, which would hold up other requests. */
export const prepareLongList = async items =>
  prepareText(`[${await mapInTurns(items, item => JSON.stringify(item))}]`);

/** For routes with `compress: false`. The ETag plugin turns a known tag into a 304. */
export const sendPrepared = (reply, prepared) => {
  reply
    .type('application/json; charset=utf-8')
    .headers({ etag: prepared.etag, vary: 'accept-encoding' });
  return /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(
    reply.request.headers['accept-encoding'],
  )
    ? reply.header('content-encoding', 'gzip').send(prepared.gzipped)
    : reply.send(prepared.plain);
};

/** For a few kilobytes, which compress in less time than it takes to set up a stream. */
export const sendSmallJson = (reply, value) => {
  const plain = Buffer.from(JSON.stringify(value));
  return sendPrepared(reply, {
    plain,
    etag: tagOf(plain),
    get gzipped() {
      return gzipSync(plain);
    },
  });
};
