import sharp from 'sharp';

const GROUND = '#E6E7EB';

/** Waits until nothing has moved for a few frames. A spinner may go on turning. */
export const untilStill = page =>
  page.evaluate(async () => {
    let stillFrames = 0;
    const changes = new MutationObserver(() => {
      stillFrames = 0;
    });
    changes.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    const willEnd = ({ playState, effect }) =>
      playState === 'running' && effect.getTiming().iterations < Infinity;
    while (stillFrames < 5 || document.getAnimations().some(willEnd)) {
      await new Promise(requestAnimationFrame);
      stillFrames += 1;
    }
    changes.disconnect();
  });

const rounded = async (shot, radius) => {
  const { width, height } = await sharp(shot).metadata();
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  const input = await sharp(shot)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { input, width, height };
};

/** Screenshots in a row, as a sharp image. */
export const sideBySide = async (shots, gap = 20) => {
  const screens = await Promise.all(shots.map(shot => rounded(shot, gap)));
  let width = gap;
  const layers = screens.map(screen => {
    const left = width;
    width += screen.width + gap;
    return { input: screen.input, left, top: gap };
  });
  const height = Math.max(...screens.map(screen => screen.height)) + 2 * gap;
  return sharp({
    create: { width, height, channels: 3, background: GROUND },
  }).composite(layers);
};
