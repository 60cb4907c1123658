import catalogue from './catalogue.js';
import more from './more.js';
import pharmacies from './pharmacies.js';

/** Each answer under its method and OpenAPI path. */
export const ANSWERS = { ...catalogue, ...pharmacies, ...more };
