import { z } from 'zod';

const SHORTEST = 10;

/** A new passphrase, typed twice. Unless it `isRequired`, it may be left empty. */
export const newPassphraseSchema = isRequired =>
  z
    .object({
      passphrase: z
        .string()
        .trim()
        .refine(
          text => text.length >= SHORTEST || (!text && !isRequired),
          'backup.problems.short',
        ),
      repeated: z.string().trim(),
    })
    .refine(({ passphrase, repeated }) => passphrase === repeated, {
      path: ['repeated'],
      error: 'backup.problems.differs',
    });
