import { PDFDocument, createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { toGrey } from '../../server/lab/pages/image.js';
import { fontOf } from './fonts.js';

// A sheet is `{width, height, marks}` in points. A mark is text at a baseline, or a filled rectangle.
export const A4 = { width: 595, height: 842 };

// Type is set large and scaled down, so that advances are not rounded to whole points.
const OVERSIZE = 10;
const largeFont = style => fontOf({ ...style, size: style.size * OVERSIZE });

const ruler = createCanvas(1, 1).getContext('2d');

export const widthOf = (text, style) => {
  ruler.font = largeFont(style);
  return ruler.measureText(text).width / OVERSIZE;
};

const draw = (context, { marks }) => {
  context.scale(1 / OVERSIZE, 1 / OVERSIZE);
  for (const {
    text,
    x,
    y,
    width,
    height,
    colour = '#111',
    ...style
  } of marks) {
    context.fillStyle = colour;
    if (text === undefined) {
      context.fillRect(...[x, y, width, height].map(n => n * OVERSIZE));
    } else {
      context.font = largeFont(style);
      context.fillText(text, x * OVERSIZE, y * OVERSIZE);
    }
  }
};

/** A PDF with a page for each sheet, painted by `paint(context, sheet, index)`. */
export const toPdf = (sheets, paint = draw) => {
  const pdf = new PDFDocument();
  sheets.forEach((sheet, i) => {
    paint(pdf.beginPage(sheet.width, sheet.height), sheet, i);
    pdf.endPage();
  });
  return pdf.close();
};

export const toPixels = (sheet, dpi) => {
  const scale = dpi / 72;
  const [width, height] = [sheet.width, sheet.height].map(side =>
    Math.round(side * scale),
  );
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.scale(scale, scale);
  draw(context, sheet);
  return toGrey(
    sharp(context.getImageData(0, 0, width, height).data, {
      raw: { width, height, channels: 4 },
    }).removeAlpha(),
  );
};
