import { z } from 'zod';
import { isAddress, labelOfAddress } from '../imports/tables/download.js';
import { readMaxAgeMs } from '../prices/maxAge.js';
import { positiveInteger, readSettings } from '../settings.js';
import { stableId } from '../stableId.js';

// In the order in which they are pulled: prices need their medicines and pharmacies.
export const ADDRESS_SETTINGS = {
  medicines: 'PULL_MEDICINES_URLS',
  pharmacies: 'PULL_PHARMACIES_URLS',
  prices: 'PULL_PRICES_URLS',
};

const addressList = z
  .string()
  .default('')
  .transform(text => text.split(/,?\s+|,(?=https?:)/).filter(Boolean))
  .refine(
    list => list.every(each => isAddress(each) && URL.canParse(each)),
    'list http or https addresses, with spaces between them',
  );

export const readPullSettings = env => {
  const settings = readSettings(env, {
    PULL_CRON: z
      .string()
      .regex(/^(\S+ +){4}\S+$/, 'write five cron fields, such as "20 6 * * *"')
      .default('20 6,12,18 * * *'),
    PULL_RETRY_SECONDS: positiveInteger(60),
    ...Object.fromEntries(
      Object.values(ADDRESS_SETTINGS).map(name => [name, addressList]),
    ),
  });
  return {
    cron: settings.PULL_CRON,
    retryDelay: settings.PULL_RETRY_SECONDS,
    maxAgeMs: readMaxAgeMs(env),
    pulls: Object.entries(ADDRESS_SETTINGS).flatMap(([kind, name]) =>
      settings[name].map(address => ({
        id: stableId(kind, address),
        kind,
        address,
        label: labelOfAddress(address),
      })),
    ),
  };
};
