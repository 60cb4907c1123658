import { IN_SOFIA, test } from './support/fixtures.js';
import * as cabinet from './tour/cabinet.js';
import { createGuide } from './tour/guide.js';
import * as lab from './tour/lab.js';
import * as lists from './tour/lists.js';
import * as map from './tour/map.js';
import * as medicines from './tour/medicines.js';
import * as more from './tour/more.js';

const LEGS = { ...map, ...medicines, ...lists, ...cabinet, ...lab, ...more };

test.use(IN_SOFIA);

for (const [leg, walk] of Object.entries(LEGS)) {
  test(`${leg}: every screen is accessible and fits, in both languages and with large text`, ({
    page,
    site,
  }) => {
    test.slow();
    return walk(page, site, createGuide(page, leg));
  });
}
