import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { Refusal } from '../../refusal.js';

// Importers take a file as `{name, open}`, where `open` gives a new stream of its bytes.

export const fileAt = path => ({
  name: basename(path).normalize(),
  open: async () => createReadStream(path),
});

export const fileOf = (name, content) => ({
  name,
  open: async () =>
    Readable.from([Buffer.from(content)], { objectMode: false }),
});

const isTable = name => /^[^.~].*\.(csv|tsv|txt|xlsx)$/i.test(name);

const filesInZip = async function* (path) {
  const zip = await promisify(yauzl.open)(path, {
    autoClose: false,
    decodeStrings: false,
  }).catch(error => {
    throw new Refusal(
      'unreadable_file',
      `${basename(path)} is not a readable ZIP: ${error.message}`,
    );
  });
  try {
    const entries = [];
    await new Promise((resolve, reject) =>
      zip
        .on('entry', entry => entries.push(entry))
        .on('end', resolve)
        .on('error', reject),
    );
    for (const entry of entries) {
      const name = basename(entry.fileName.toString()).normalize();
      if (isTable(name)) {
        yield {
          name,
          open: () => promisify(zip.openReadStream).call(zip, entry),
        };
      }
    }
  } finally {
    zip.close();
  }
};

/** The tables in a ZIP or a folder, or the file itself. */
export const filesUnder = async function* (path) {
  const entry = await stat(path).catch(() => {
    throw new Refusal('unreadable_file', `There is no file or folder ${path}.`);
  });
  if (entry.isDirectory()) {
    yield* (await readdir(path))
      .filter(isTable)
      .sort()
      .map(name => fileAt(join(path, name)));
  } else if (/\.zip$/i.test(path)) {
    yield* filesInZip(path);
  } else {
    yield fileAt(path);
  }
};
