import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { feature } from 'topojson-client';
import { CAPITAL, isInBulgaria } from './country.js';

test("the capital and every point of Natural Earth's border are in Bulgaria", () => {
  const world = createRequire(import.meta.url)(
    'world-atlas/countries-10m.json',
  );
  const bulgaria = world.objects.countries.geometries.find(
    ({ properties }) => properties.name === 'Bulgaria',
  );
  const [border] = feature(world, bulgaria).geometry.coordinates;

  assert.ok(isInBulgaria(CAPITAL));
  assert.ok(border.length > 500);
  assert.deepEqual(
    border.filter(([lng, lat]) => !isInBulgaria({ lat, lng })),
    [],
  );
});

test("the neighbours' towns are abroad, even those within the country's bounding box", () => {
  const abroad = {
    Pirot: [43.153, 22.586],
    Edirne: [41.677, 26.556],
    Constanța: [44.173, 28.638],
    Alexandria: [43.969, 25.333],
    Strumica: [41.437, 22.643],
    London: [51.507, -0.128],
    Nowhere: [0, 0],
  };
  for (const [name, [lat, lng]] of Object.entries(abroad)) {
    assert.equal(isInBulgaria({ lat, lng }), false, name);
  }
});
