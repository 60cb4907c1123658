import {
  cabinetItemSchema,
  scannedPackSchema,
} from '@neven/domain/cabinet/item';
import { defineCollection } from '../defineCollection';

export const cabinetItems = defineCollection({
  name: 'cabinetItems',
  schema: cabinetItemSchema,
});

export const scannedPacks = defineCollection({
  name: 'scannedPacks',
  schema: scannedPackSchema,
});
