import { hash } from 'node:crypto';

/** Ten letters and digits that depend only on the parts. */
export const stableId = (...parts) =>
  hash('sha256', parts.join('\n'), 'buffer')
    .readUIntBE(0, 6)
    .toString(36)
    .padStart(10, '0');
