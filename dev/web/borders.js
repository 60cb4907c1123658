import { createRequire } from 'node:module';
import once from 'lodash/once.js';
import { feature } from 'topojson-client';

const COUNTRIES =
  /^(Bulgaria|Romania|Serbia|Kosovo|Macedonia|Greece|Turkey|Albania|Montenegro|Bosnia|Croatia|Hungary|Moldova|Ukraine)/;

const bordersJson = once(() => {
  const world = createRequire(import.meta.url)(
    'world-atlas/countries-10m.json',
  );
  return JSON.stringify(
    feature(world, {
      type: 'GeometryCollection',
      geometries: world.objects.countries.geometries.filter(({ properties }) =>
        COUNTRIES.test(properties.name),
      ),
    }),
  );
});

/** Natural Earth's outlines for the browser's map. The whole atlas would add 3.6 MB to the bundle. */
export const sendBorders = (request, response) =>
  response
    .writeHead(200, { 'content-type': 'application/json' })
    .end(bordersJson());
