import { aboutSchema } from '@neven/domain/records/about';
import { backend } from './backend';
import { cachedQuery } from './cachedQuery';

export const { getAbout } = backend.injectEndpoints({
  endpoints: build => ({
    getAbout: build.query(
      cachedQuery(aboutSchema, () => ({ url: '/about' }), { isLasting: true }),
    ),
  }),
}).endpoints;
