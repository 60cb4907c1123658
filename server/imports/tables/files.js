import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, win32 } from 'node:path';
import { Readable } from 'node:stream';
import { Refusal } from '../../refusal.js';
import { download, isAddress } from './download.js';
import { MEGABYTE, openZip, startsAsZip } from './zip.js';

const HEAD_BYTES = 32 * 1024;
// The state's ZIP unpacks to about 300 MB.
const MOST_UNPACKED_BYTES = 2048 * MEGABYTE;

// Importers take a file as `{name, open}`, where `open` gives a new stream of its bytes.

const namedFileAt = ({ path, name }) => ({
  name: name.normalize(),
  open: async () => createReadStream(path, { highWaterMark: MEGABYTE / 2 }),
});

export const fileAt = path => namedFileAt({ path, name: basename(path) });

export const fileOf = (name, content) => ({
  name,
  open: async () =>
    Readable.from([Buffer.from(content)], { objectMode: false }),
});

export const readHead = async file => {
  let head = Buffer.alloc(0);
  for await (const chunk of await file.open()) {
    head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
    if (head.length >= HEAD_BYTES) {
      break;
    }
  }
  return head;
};

const isTable = name => /^[^.~].*\.(csv|tsv|txt|xlsx)$/i.test(name);

// Bulgarian Windows writes a ZIP's names in code page 866.
const nameInZip = bytes =>
  win32
    .basename(new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'ibm866').decode(bytes))
    .normalize();

const filesInZip = async function* (path, file) {
  const zip = await openZip(path, MOST_UNPACKED_BYTES).catch(error => {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'unreadable_file',
          `${file.name} is not a readable ZIP or workbook: ${error.message}`,
        );
  });
  try {
    const files = zip.entries.map(({ nameBytes, open }) => ({
      name: nameInZip(nameBytes),
      open,
    }));
    const isWorkbook = files.some(({ name }) => name === '[Content_Types].xml');
    yield* isWorkbook ? [file] : files.filter(({ name }) => isTable(name));
  } finally {
    zip.close();
  }
};

/** The tables in a ZIP or a folder, or the file itself. */
export const filesUnder = async function* (path, name = basename(path)) {
  const entry = await stat(path).catch(() => {
    throw new Refusal('unreadable_file', `There is no file or folder ${path}.`);
  });
  const file = namedFileAt({ path, name });
  if (entry.isDirectory()) {
    yield* (await readdir(path))
      .filter(isTable)
      .sort()
      .map(each => fileAt(join(path, each)));
  } else if (startsAsZip(await readHead(file))) {
    yield* filesInZip(path, file);
  } else if (/\.zip$/i.test(name)) {
    throw new Refusal('unreadable_file', `${name} is not a readable ZIP.`);
  } else {
    yield file;
  }
};

export const wholeFile = (path, name) => [namedFileAt({ path, name })];

/** The file at each path or address, or what `unpack` finds in it. A download lasts until the next is asked for. */
export const filesAt = async function* (places, unpack = wholeFile) {
  for (const place of places) {
    const { path, name, remove } = isAddress(place)
      ? await download(place)
      : { path: place, name: basename(place) };
    try {
      yield* unpack(path, name);
    } finally {
      await remove?.();
    }
  }
};
