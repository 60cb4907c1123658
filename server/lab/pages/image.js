import sharp from 'sharp';
import { MOST_MEGAPIXELS, refuse } from '../refusals.js';

/** Finer pictures read no better. */
export const LONGEST_SIDE = 2400;

// Pages are private, and each worker is meant to use one core.
sharp.cache(false);
sharp.concurrency(1);

const broken = page => () => {
  throw refuse('image_broken', page);
};

/** Refuses an image by its header, before any pixel is decoded. */
export const checkImage = async (file, page) => {
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(broken(page));
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw refuse('image_too_large', page);
  }
};

/** What a sharp pipeline gives, as `{data, width, height}` with one byte a pixel. */
export const toGrey = async pipeline => {
  const { data, info } = await pipeline
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

export const fromGrey = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 1 } });

export const decodeImage = (file, page) =>
  toGrey(
    sharp(file, { failOn: 'error', autoOrient: true })
      .flatten({ background: 'white' })
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      }),
  ).catch(broken(page));
