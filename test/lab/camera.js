import { loadImage } from '@napi-rs/canvas';
import seedrandom from 'seedrandom';
import { warp } from '../../server/lab/ocr/warp.js';
import { fromGrey, toGrey } from '../../server/lab/pages/image.js';
import { toPdf, toPixels } from './paper.js';

const CONDITIONS = {
  scan: {
    side: 2339,
    fill: 1,
    degrees: 1.5,
    tilt: 0,
    sag: 0,
    shadow: 0,
    blur: 0.6,
    noise: 6,
    quality: 75,
  },
  photo: {
    side: 2000,
    fill: 0.88,
    degrees: 5,
    tilt: 0.12,
    sag: 12,
    shadow: 0.45,
    blur: 0.7,
    noise: 7,
    quality: 80,
  },
  bad: {
    side: 2000,
    fill: 0.74,
    degrees: 10,
    tilt: 0.25,
    sag: 20,
    shadow: 0.6,
    blur: 1.15,
    noise: 12,
    quality: 55,
  },
};

/** Paper that does not lie flat: each column of pixels slides down by up to `sag`. */
const bend = ({ data, width, height }, sag, phase) => {
  const drops = Array.from({ length: width }, (_, x) =>
    Math.round(sag * Math.sin(phase + (4 * x) / width)),
  );
  return {
    data: data.map((_, i) => data[i - drops[i % width] * width] ?? 255),
    width,
    height,
  };
};

/** A sheet as a scanner or a phone sees it: turned, tilted, shaded, blurred and noisy. Gives a JPEG. */
export const capture = async (
  sheet,
  kind,
  { seed = 1, turn = 0, ...changes } = {},
) => {
  const look = { ...CONDITIONS[kind], ...changes };
  const random = seedrandom.xor128(`${kind} ${seed}`);
  const upTo = limit => (2 * random() - 1) * limit;
  const aspect = kind === 'scan' ? Math.SQRT1_2 : 0.75;
  const sides = [Math.round(look.side * aspect), look.side];
  const [width, height] = sheet.width > sheet.height ? sides.reverse() : sides;

  const paper = bend(await toPixels(sheet, 200), upTo(look.sag), upTo(Math.PI));
  const scale = Math.max(paper.width, paper.height) / (look.side * look.fill);
  const angle = (upTo(look.degrees) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle) * scale, Math.sin(angle) * scale];
  const centred = (a, b, c) => [a, b, c - (a * width + b * height) / 2];
  const depth = centred(
    upTo(look.tilt) / look.side,
    upTo(look.tilt) / look.side,
    1,
  );
  const shifted = (row, by) => row.map((value, i) => value + by * depth[i]);
  const matrix = [
    ...shifted(centred(cos, sin, 0), paper.width / 2),
    ...shifted(centred(-sin, cos, 0), paper.height / 2),
    ...depth,
  ];
  const blank = kind === 'scan' ? 255 : 90;
  const seen = await toGrey(
    fromGrey(warp(paper, matrix, { width, height, blank })).blur({
      sigma: look.blur,
      precision: 'float',
      minAmplitude: 0.02,
    }),
  );

  const [across, down] = [upTo(0.012), upTo(0.012)];
  const data = new Uint8ClampedArray(seen.data.length);
  for (let i = 0; i < data.length; i++) {
    const edge =
      across * ((i % width) - width / 2) + down * (i / width - height / 2);
    const light = 0.93 * (1 - look.shadow / (1 + Math.exp(edge)));
    data[i] = seen.data[i] * light + upTo(look.noise) + upTo(look.noise);
  }
  return fromGrey({ data, width, height })
    .rotate(turn)
    .jpeg({ quality: look.quality })
    .toBuffer();
};

/** A PDF of pictures, without a text layer. */
export const scanToPdf = async (sheets, options) => {
  const pictures = await Promise.all(
    sheets.map(async sheet => loadImage(await capture(sheet, 'scan', options))),
  );
  return toPdf(sheets, (context, { width, height }, i) =>
    context.drawImage(pictures[i], 0, 0, width, height),
  );
};
