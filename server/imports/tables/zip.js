import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { Refusal } from '../../refusal.js';

export const MEGABYTE = 1024 * 1024;
const MOST_ENTRIES = 5000;

export const startsAsZip = bytes =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const tooLarge = message => new Refusal('too_large', message, 413);

const listEntries = async (zip, mostBytes) => {
  if (zip.entryCount > MOST_ENTRIES) {
    throw tooLarge(`The ZIP holds over ${MOST_ENTRIES} files.`);
  }
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', entry => entries.push(entry) && zip.readEntry())
      .on('end', resolve)
      .on('error', reject)
      .readEntry(),
  );
  const bytes = entries.reduce((sum, each) => sum + each.uncompressedSize, 0);
  if (bytes > mostBytes) {
    throw tooLarge(`The file unpacks to over ${mostBytes / MEGABYTE} MB.`);
  }
  return entries.map(entry => ({
    nameBytes: entry.fileName,
    open: () => promisify(zip.openReadStream).call(zip, entry),
  }));
};

/**
 * A ZIP, given as a path or as bytes: `{entries, close}`. It is refused by the sizes that it
 * declares, before anything is unpacked. An entry that outgrows its declared size fails as it is read.
 */
export const openZip = async (source, mostBytes) => {
  const zip = await promisify(
    Buffer.isBuffer(source) ? yauzl.fromBuffer : yauzl.open,
  )(source, { autoClose: false, decodeStrings: false, lazyEntries: true });
  const close = () => zip.close();
  try {
    return { entries: await listEntries(zip, mostBytes), close };
  } catch (error) {
    close();
    throw error;
  }
};
