import { entitlementSchema } from '@neven/domain/records/entitlement';
import { labReportSchema } from '@neven/domain/records/labReport';
import { z } from 'zod';
import { defineCollection } from '../defineCollection';

export const labReports = defineCollection({
  name: 'labReports',
  schema: labReportSchema,
  isSensitive: true,
});

// One record: the server's last answer. A new phone gets its own from the store.
export const entitlements = defineCollection({
  name: 'entitlements',
  schema: entitlementSchema.extend({ id: z.string(), receipt: z.string() }),
  inBackup: false,
});
