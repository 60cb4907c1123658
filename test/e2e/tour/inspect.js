import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/fixtures.js';
import { sideBySide, untilStill } from '../support/pictures.js';
import { findLayoutFaults } from './layoutFaults.js';

/** The tour walks in the last of these. */
const DISPLAYS = [
  { language: 'en', width: 430, height: 860, textScale: 2 },
  { language: 'en', width: 320, height: 568, textScale: 1 },
  { language: 'bg', width: 320, height: 640, textScale: 1.5 },
  { language: 'bg', width: 430, height: 860, textScale: 1 },
];

const findAccessFaults = async page => {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the other mode opens a page for each check.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        [id, failureSummary, html].join('\n'),
      ),
    );
};

// A list may still be measuring its rows, so only a fault that lasts counts.
const expectNone = (findFaults, message) =>
  expect
    .configure({ soft: true })
    .poll(findFaults, { message, timeout: 60000 })
    .toEqual([]);

/** Checks what the page shows on every display. With `SCREENSHOTS`, saves a picture of them in that folder. */
export const inspect = async (page, name) => {
  const folder = process.env.SCREENSHOTS;
  const shots = [];

  for (const { width, height, ...display } of DISPLAYS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(settings => window.setDisplay(settings), display);
    await untilStill(page);
    await expectNone(
      () => page.evaluate(findLayoutFaults),
      `${name}, ${display.language} ${width} px × ${display.textScale}`,
    );
    if (folder) {
      shots.push(await page.screenshot());
    }
  }
  await expectNone(() => findAccessFaults(page), `${name}, accessibility`);

  if (folder) {
    await mkdir(folder, { recursive: true });
    await (await sideBySide(shots)).toFile(join(folder, `${name}.png`));
  }
};
