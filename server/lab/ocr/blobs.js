/** The connected patches of a mask, each as the indices of its pixels. The mask is used up. */
export const blobsOf = ({ data, width }) => {
  const steps = [
    -width - 1,
    -width,
    -width + 1,
    -1,
    1,
    width - 1,
    width,
    width + 1,
  ];
  const blobs = [];
  for (
    let start = data.indexOf(1);
    start >= 0;
    start = data.indexOf(1, start)
  ) {
    const pixels = [start];
    data[start] = 0;
    for (let i = 0; i < pixels.length; i++) {
      for (const step of steps) {
        if (data[pixels[i] + step] === 1) {
          data[pixels[i] + step] = 0;
          pixels.push(pixels[i] + step);
        }
      }
    }
    blobs.push(pixels);
  }
  return blobs;
};

export const pointsOf = (pixels, width) =>
  pixels.map(at => [at % width, Math.floor(at / width)]);

export const boundsOf = points => {
  const box = { x0: Infinity, y0: Infinity, x1: -Infinity, y1: -Infinity };
  for (const [x, y] of points) {
    box.x0 = Math.min(box.x0, x);
    box.y0 = Math.min(box.y0, y);
    box.x1 = Math.max(box.x1, x + 1);
    box.y1 = Math.max(box.y1, y + 1);
  }
  return box;
};

export const heightOf = ({ y0, y1 }) => y1 - y0;

export const widthOf = ({ x0, x1 }) => x1 - x0;

export const joinBoxes = boxes =>
  boundsOf(
    boxes.flatMap(({ x0, y0, x1, y1 }) => [
      [x0, y0],
      [x1 - 1, y1 - 1],
    ]),
  );
