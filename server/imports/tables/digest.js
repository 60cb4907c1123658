import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../../refusal.js';

/** The file with the `digest` of its bytes. */
export const withDigest = async file => {
  const hash = createHash('sha256');
  try {
    await pipeline(await file.open(), hash);
  } catch (error) {
    throw new Refusal(
      'unreadable_file',
      `The file can't be read: ${error.message}`,
    );
  }
  return { ...file, digest: hash.digest('base64') };
};
