import { fromGrey, toGrey } from '../pages/image.js';
import { TYPE_SIZE } from './straighten.js';

// Anything dark that runs this far across or down is no letter.
const ACROSS = 4 * TYPE_SIZE;
const DOWN = 2 * TYPE_SIZE;
const BLOCKS_IN_RUN = 9;
const TILE_HEIGHT = TYPE_SIZE / 3;

// Shares of the contrast between paper and ink.
const FAINTEST_INK = 0.2;
const INK_SHARE = 0.37;
const GREY_INK_SHARE = 0.25;

/** The negative of the brightest among each block and its neighbours, which lie `step` apart. */
const invertedPeaks = (blocks, step) => {
  const result = new Uint8Array(blocks.length);
  const reach = (step * (BLOCKS_IN_RUN - 1)) / 2;
  for (let i = reach; i < blocks.length - reach; i++) {
    let peak = 0;
    for (let at = i - reach; at <= i + reach; at += step) {
      peak = Math.max(peak, blocks[at]);
    }
    result[i] = 255 - peak;
  }
  return result;
};

/** Darkens `paper` to what the picture shows once its short dark runs are closed, in blocks that are one pixel thin. */
const closeRuns = ({ data, width, height }, paper, { across, down }) => {
  const [wide, tall] = [across, down].map((run = 1) =>
    Math.ceil(run / BLOCKS_IN_RUN),
  );
  const stride = Math.ceil(width / wide);
  const columns = Int32Array.from({ length: width }, (_, x) => x / wide);
  const peaks = new Uint8Array(stride * Math.ceil(height / tall));
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, row = Math.floor(y / tall) * stride; x < width; x++, i++) {
      peaks[row + columns[x]] = Math.max(peaks[row + columns[x]], data[i]);
    }
  }
  const step = across ? 1 : stride;
  const closed = invertedPeaks(invertedPeaks(peaks, step), step);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, row = Math.floor(y / tall) * stride; x < width; x++, i++) {
      paper[i] = Math.min(paper[i], closed[row + columns[x]]);
    }
  }
};

const levelAt = (counts, share) => {
  let left = share * counts.reduce((total, count) => total + count, 0);
  return counts.findIndex(count => (left -= count) <= 0);
};

const tilesIn = pixels => Math.ceil(pixels / TYPE_SIZE);

const eachPixel = ({ width, height }, visit) => {
  const columns = Int32Array.from({ length: width }, (_, x) => x / TYPE_SIZE);
  for (let y = 0, i = 0; y < height; y++) {
    const row = Math.floor(y / TILE_HEIGHT) * tilesIn(width);
    for (let x = 0; x < width; x++, i++) {
      visit(i, row + columns[x]);
    }
  }
};

/** The darkest shade in and around each tile, so that grey or coloured type is judged by its own ink. */
const localBlacks = shades => {
  const stride = tilesIn(shades.width);
  const darkest = new Uint8Array(
    stride * Math.ceil(shades.height / TILE_HEIGHT),
  ).fill(255);
  eachPixel(shades, (i, tile) => {
    darkest[tile] = Math.min(darkest[tile], shades.data[i]);
  });
  const around = [-stride, 0, stride].flatMap(row => [row - 1, row, row + 1]);
  return darkest.map((_, tile) =>
    Math.min(...around.map(step => darkest[tile + step] ?? 255)),
  );
};

/** Black text on white: without shadows, stripes or a table's rules, which stay in `paper`. */
export const whiten = async image => {
  const { width, height } = image;
  const smooth = await toGrey(fromGrey(image).blur(1));
  const paper = new Uint8Array(width * height).fill(255);
  closeRuns(smooth, paper, { across: ACROSS });
  closeRuns(smooth, paper, { down: DOWN });

  const shades = new Uint8ClampedArray(paper.length);
  const counts = new Uint32Array(256);
  for (let i = 0; i < shades.length; i++) {
    shades[i] = (255 * (smooth.data[i] + 1)) / (paper[i] + 1);
    counts[shades[i]]++;
  }
  const white = levelAt(counts, 0.4);
  const black = levelAt(counts.subarray(0, white * 0.8), 0.15);
  const contrast = white - black;
  const thresholds = localBlacks({ data: shades, width, height }).map(
    darkest => {
      const own = white - darkest;
      const isGreyType = own > FAINTEST_INK * contrast && own < 0.7 * contrast;
      // Small grey type loses its points and dashes at half its own shade.
      const greyDepth = Math.min(own / 2, GREY_INK_SHARE * contrast);
      return white - (isGreyType ? greyDepth : INK_SHARE * contrast);
    },
  );
  const data = new Uint8ClampedArray(paper.length);
  const ink = new Uint8Array(paper.length);
  eachPixel(image, (i, tile) => {
    const shade = (255 * (image.data[i] + 1)) / (paper[i] + 1);
    data[i] = 255 - (225 * (white - shade)) / contrast;
    ink[i] = shades[i] < thresholds[tile] ? 1 : 0;
  });
  return { data, ink, paper, width, height };
};
