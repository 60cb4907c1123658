import barcodes from './barcodes.js';
import catalogue from './catalogue.js';
import entitlement from './entitlement.js';
import more from './more.js';
import pharmacies from './pharmacies.js';

/** Each answer under its method and OpenAPI path. */
export const ANSWERS = {
  ...barcodes,
  ...catalogue,
  ...entitlement,
  ...pharmacies,
  ...more,
};
