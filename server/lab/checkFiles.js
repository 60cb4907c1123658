import { MOST_FILE_BYTES, MOST_PAGES } from '@neven/domain/lab/limits';
import { fileTypeFromBuffer } from 'file-type';
import { refuse } from './refusals.js';

const TYPES = ['pdf', 'jpg', 'png', 'webp'];

/** Refuses what the files' number, sizes and first bytes rule out. Says whether they are a `pdf` or `images`. */
export const checkFiles = async files => {
  if (files.length === 0) {
    throw refuse('no_pages');
  }
  if (files.length > MOST_PAGES) {
    throw refuse('too_many_pages');
  }
  const types = [];
  for (const [i, file] of files.entries()) {
    if (file.length > MOST_FILE_BYTES) {
      throw refuse('file_too_large', i + 1);
    }
    // It throws when a file ends inside its own header.
    const type = await fileTypeFromBuffer(file).catch(() => undefined);
    if (!TYPES.includes(type?.ext)) {
      throw refuse('unsupported_type', i + 1);
    }
    types.push(type.ext);
  }
  if (types.includes('pdf') && files.length > 1) {
    throw refuse('mixed_files');
  }
  return types[0] === 'pdf' ? 'pdf' : 'images';
};
