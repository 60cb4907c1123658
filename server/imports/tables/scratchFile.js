import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '../../refusal.js';
import { MEGABYTE } from './zip.js';

const checkSize = (bytes, mostBytes) => {
  if (bytes > mostBytes) {
    throw new Refusal(
      'too_large',
      `The file is larger than ${mostBytes / MEGABYTE} MB.`,
      413,
    );
  }
};

export const limitedTo = async function* (mostBytes, chunks) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    checkSize(bytes, mostBytes);
    yield chunk;
  }
};

/** Writes an upload or a download to a temporary file: `{path, remove}`. */
export const saveScratchFile = async (chunks, { declaredBytes, mostBytes }) => {
  checkSize(Number(declaredBytes), mostBytes);
  const folder = await mkdtemp(join(tmpdir(), 'neven-import-'));
  const path = join(folder, 'file');
  const remove = () => rm(folder, { recursive: true, force: true });
  try {
    await writeFile(path, limitedTo(mostBytes, chunks));
    return { path, remove };
  } catch (error) {
    await remove();
    throw error;
  }
};
