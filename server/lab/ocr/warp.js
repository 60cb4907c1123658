/**
 * A new picture, each of whose pixels comes from where the 3×3 `matrix` (by rows) sends it
 * in `source`. Pixels from outside the source are `blank`.
 */
export const warp = (source, matrix, { width, height, blank = 255 }) => {
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const { data: from, width: stride, height: rows } = source;
  const data = new Uint8Array(width * height).fill(blank);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const w = g * x + h * y + i;
      const u = (a * x + b * y + c) / w;
      const v = (d * x + e * y + f) / w;
      if (u >= 0 && v >= 0 && u < stride - 1 && v < rows - 1) {
        const left = Math.floor(u);
        const top = Math.floor(v);
        const at = top * stride + left;
        const upper = from[at] + (from[at + 1] - from[at]) * (u - left);
        const lower =
          from[at + stride] +
          (from[at + stride + 1] - from[at + stride]) * (u - left);
        data[y * width + x] = upper + (lower - upper) * (v - top) + 0.5;
      }
    }
  }
  return { data, width, height };
};
