import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

const FORMAT = 'neven-backup';
const VERSION = 1;
// Fixed by the version, so that no file can ask for more work. Hermes has no JIT, which bounds the cost.
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: 32, asyncTick: 100 };
const SALT_BYTES = 16;
const NONCE_BYTES = 24;

/** `kind` is a key of `backup.problems`. */
export class BackupProblem extends Error {
  constructor(kind) {
    super(`The backup was refused: ${kind}`);
    this.kind = kind;
  }
}

/** What `work` gives, or a BackupProblem of that kind if it throws. */
export const orRefuse = (kind, work) => {
  try {
    return work();
  } catch {
    throw new BackupProblem(kind);
  }
};

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().positive(),
});
const fileSchema = z.object({
  encryption: z
    .object({
      salt: z.hex().length(SALT_BYTES * 2),
      nonce: z.hex().length(NONCE_BYTES * 2),
    })
    .nullable(),
  content: z.string(),
  sha256: z.string(),
});

// Tells a damaged file from a wrong passphrase, which the cipher alone can't.
const checksumOf = ({ encryption, content }) =>
  bytesToHex(
    sha256(
      utf8ToBytes([encryption?.salt, encryption?.nonce, content].join('')),
    ),
  );

const cipherOf = async (passphrase, { salt, nonce }) =>
  xchacha20poly1305(
    // Keyboards differ in how they compose й, and add a space after a word.
    await scryptAsync(
      passphrase.trim().normalize('NFKC'),
      hexToBytes(salt),
      SCRYPT,
    ),
    hexToBytes(nonce),
  );

// In ASCII a byte is a character, so no TextDecoder is needed, which Hermes has long lacked.
const toAscii = json =>
  json.replace(
    /[^ -~]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
const fromAscii = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

/** The text of a file that holds `value`, encrypted if there is a passphrase. */
export const sealBackup = async (value, { passphrase, randomBytes }) => {
  const file = { encryption: null, content: JSON.stringify(value) };
  if (passphrase) {
    file.encryption = {
      salt: bytesToHex(await randomBytes(SALT_BYTES)),
      nonce: bytesToHex(await randomBytes(NONCE_BYTES)),
    };
    const cipher = await cipherOf(passphrase, file.encryption);
    file.content = bytesToHex(
      cipher.encrypt(utf8ToBytes(toAscii(file.content))),
    );
  }
  return JSON.stringify({
    format: FORMAT,
    version: VERSION,
    ...file,
    sha256: checksumOf(file),
  });
};

/** A file's text as `{encryption, content}`, once it is known to be whole. */
export const checkBackup = text => {
  if (!text.includes(`"${FORMAT}"`)) {
    throw new BackupProblem('foreign');
  }
  const json = orRefuse('damaged', () => JSON.parse(text.trim()));
  if (orRefuse('damaged', () => headerSchema.parse(json)).version > VERSION) {
    throw new BackupProblem('newer');
  }
  const file = orRefuse('damaged', () => fileSchema.parse(json));
  if (checksumOf(file) !== file.sha256) {
    throw new BackupProblem('damaged');
  }
  return file;
};

/** The value in a checked file. */
export const openBackup = async ({ encryption, content }, passphrase) => {
  const cipher = encryption && (await cipherOf(passphrase, encryption));
  const json = cipher
    ? orRefuse('passphrase', () =>
        fromAscii(cipher.decrypt(hexToBytes(content))),
      )
    : content;
  return orRefuse('damaged', () => JSON.parse(json));
};
