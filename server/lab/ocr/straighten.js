import { median } from '../numbers.js';
import { fromGrey, toGrey } from '../pages/image.js';
import { blobsOf, boundsOf, heightOf, pointsOf, widthOf } from './blobs.js';
import {
  flattener,
  levelRows,
  plumbColumns,
  unflatten,
} from './perspective.js';
import { phrasesOf, typeSizeOf } from './phrases.js';
import { warp } from './warp.js';

/** The type size of a straightened page, in pixels. */
export const TYPE_SIZE = 30;

const FEWEST_GLYPHS = 12;
const MOST_GLYPHS = 20000;
const INK_SAMPLES = 5000;
const INK_CONTRAST = 0.87;
const LARGEST_GLYPH = 8000;
const MOST_PIXELS = 16e6;
const MARGIN = 3 * TYPE_SIZE;

/** The patches of ink that lie on lines of text, which leaves out the table under the page. */
const findGlyphs = async (image, text) => {
  const { width, height } = image;
  const [sharp, around] = await Promise.all(
    [0.8, 7].map(sigma => toGrey(fromGrey(image).blur(sigma))),
  );
  const data = new Uint8Array(width * height);
  for (let i = 0; i < data.length; i++) {
    data[i] = sharp.data[i] < INK_CONTRAST * around.data[i] ? 1 : 0;
  }
  const isOnText = ([x, y]) =>
    text.data[
      Math.floor((y * text.height) / height) * text.width +
        Math.floor((x * text.width) / width)
    ];
  return blobsOf({ data, width })
    .filter(({ length }) => length >= 8 && length < LARGEST_GLYPH)
    .map(pixels => pointsOf(pixels, width))
    .filter(points => points.filter(isOnText).length > points.length / 4);
};

/**
 * The text of a photo as if scanned, at one type size, though perhaps upside down.
 * `typeSize` is how large the type was in the photo. Null when there is no text.
 */
export const straighten = async (image, paddle) => {
  const text = await paddle.findText(image);
  const found = await findGlyphs(image, text);
  if (found.length < FEWEST_GLYPHS) {
    return null;
  }
  if (found.length > MOST_GLYPHS) {
    return { typeSize: 0 };
  }
  const length = Math.max(image.width, image.height);
  const middle = [0, 1].map(axis =>
    median(found.map(([point]) => point[axis])),
  );
  const centred = ([x, y]) => [
    (x - middle[0]) / length,
    (y - middle[1]) / length,
  ];
  const glyphs = found.map(points => points.map(centred));
  const boxesIn = view => {
    const flatten = flattener(view);
    return glyphs.map(points =>
      boundsOf(points.map(point => flatten(point).map(part => part * length))),
    );
  };

  const patches = blobsOf(text).map(pixels =>
    pointsOf(pixels, text.width).map(([x, y]) =>
      centred([
        (x * image.width) / text.width,
        (y * image.height) / text.height,
      ]),
    ),
  );
  const ink = glyphs.flat();
  const stride = Math.ceil(ink.length / INK_SAMPLES);
  const level = {
    ...levelRows(
      patches,
      ink.filter((_, i) => i % stride === 0),
    ),
    shear: 0,
    taper: 0,
  };

  const levelled = boxesIn(level);
  const edges = phrasesOf(levelled, typeSizeOf(levelled)).flatMap(
    ({ x0, x1, y1 }) =>
      [x0, x1].map(edge => {
        const [x, y, w] = unflatten(level, [edge, y1, length]);
        return [x / w, y / w];
      }),
  );
  const view = plumbColumns(level, edges);

  const boxes = boxesIn(view);
  const typeSize = typeSizeOf(boxes);
  const step = typeSize / TYPE_SIZE;
  const area = boundsOf(
    boxes.flatMap(({ x0, y0, x1, y1 }) => [
      [x0, y0],
      [x1, y1],
    ]),
  );
  const [width, height] = [widthOf(area), heightOf(area)].map(
    side => Math.ceil(side / step) + 2 * MARGIN,
  );
  if (width * height > MOST_PIXELS) {
    return { typeSize: 0 };
  }
  const columns = [
    [step, 0, 0],
    [0, step, 0],
    [area.x0 - MARGIN * step, area.y0 - MARGIN * step, length],
  ].map(column => {
    const [x, y, w] = unflatten(view, column);
    return [x * length + middle[0] * w, y * length + middle[1] * w, w];
  });
  const matrix = [0, 1, 2].flatMap(row => columns.map(column => column[row]));
  return { ...warp(image, matrix, { width, height }), typeSize };
};
