import { z } from 'zod';
import { foldText, squeezeSpaces } from './text/fold.js';

export const LONGEST_MEMBER_NAME = 40;

/** A person at home other than the phone's owner, whose records have `memberId: null`. */
export const memberSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(LONGEST_MEMBER_NAME),
  // Someone who is removed keeps their records, so that these never pass for another's.
  isRemoved: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export const memberFormSchema = takenNames =>
  z.object({
    name: z
      .string()
      .overwrite(squeezeSpaces)
      .min(1, 'household.errors.empty')
      .max(LONGEST_MEMBER_NAME, 'household.errors.long')
      .refine(
        name => !takenNames.map(foldText).includes(foldText(name)),
        'household.errors.taken',
      ),
  });

/** The owner, the present members by name, then anyone else whom `usedIds` names. */
export const memberIdsToOffer = (members, usedIds) => [
  ...new Set([
    null,
    ...members
      .filter(({ isRemoved }) => !isRemoved)
      .sort((a, b) => a.name.localeCompare(b.name))
      .map(({ id }) => id),
    ...usedIds,
  ]),
];
