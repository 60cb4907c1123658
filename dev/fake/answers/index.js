import barcodes from './barcodes.js';
import catalogue from './catalogue.js';
import entitlement from './entitlement.js';
import lab from './lab.js';
import more from './more.js';
import pharmacies from './pharmacies.js';

/** Each answer under its method and OpenAPI path. */
export const ANSWERS = {
  ...barcodes,
  ...catalogue,
  ...entitlement,
  ...lab,
  ...pharmacies,
  ...more,
};
