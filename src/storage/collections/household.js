import { memberSchema } from '@neven/domain/household';
import { defineCollection } from '../defineCollection';

export const members = defineCollection({
  name: 'members',
  schema: memberSchema,
});
