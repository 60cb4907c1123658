import { best, median, sum } from '../numbers.js';

// A view is `{angle, fan, shear, taper}`, over points measured from the text's middle in page lengths.
// Rows are turned by `angle` and spread by `fan`. Columns lean by `shear` and spread by `taper`.

/** Where a point of the photo lies on the flat page. */
export const flattener = ({ angle, fan = 0, shear = 0, taper = 0 }) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ([x, y]) => {
    const [u, v] = [x * cos + y * sin, y * cos - x * sin];
    const depth = 1 + fan * u + taper * v;
    return [(u - shear * v) / depth, v / depth];
  };
};

/** The inverse of `flattener`, for `[x, y, 1]` in homogeneous coordinates. */
export const unflatten = ({ angle, fan, shear, taper }, [x, v, w]) => {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const u = x + shear * v;
  return [u * cos - v * sin, u * sin + v * cos, w - fan * u - taper * v];
};

/** The long axis of a patch of text. */
const axisOf = points => {
  const mean = of => sum(points.map(of)) / points.length;
  const [x, y] = [mean(p => p[0]), mean(p => p[1])];
  const spread = mean(p => (p[0] - x) ** 2 - (p[1] - y) ** 2);
  const lean = mean(p => 2 * (p[0] - x) * (p[1] - y));
  return {
    middle: [x, y],
    angle: Math.atan2(lean, spread) / 2,
    length: Math.hypot(spread, lean) ** 0.5,
  };
};

const roughView = patches => {
  const axes = patches
    .map(axisOf)
    .sort((a, b) => b.length - a.length)
    .slice(0, Math.max(6, patches.length / 3));
  const near = ({ angle }) =>
    axes.filter(axis => Math.abs(Math.sin(axis.angle - angle)) < 0.25);
  const main = best(axes, axis => sum(near(axis).map(({ length }) => length)));
  const lines = near(main).map(({ middle, angle }) => ({
    y: flattener(main)(middle)[1],
    slope: Math.tan(angle - main.angle),
  }));
  const fan =
    median(
      lines.flatMap(a =>
        lines
          .filter(b => b.y - a.y > 0.1)
          .map(b => (b.slope - a.slope) / (b.y - a.y)),
      ),
    ) ?? 0;
  return {
    angle:
      main.angle +
      Math.atan(median(lines.map(({ y, slope }) => slope - fan * y))),
    fan,
  };
};

/** How much positions crowd together, seen in bins of that width. */
const crowding = (positions, bin) => {
  const bins = new Float32Array(Math.ceil(4 / bin));
  for (const position of positions) {
    const at = (position + 2) / bin;
    const lower = Math.floor(at);
    bins[lower] += 1 - (at - lower);
    bins[lower + 1] += 1;
    bins[lower + 2] += at - lower;
  }
  return bins.reduce((total, count) => total + count * count, 0);
};

/** Searches two of a view's numbers on ever finer grids. */
const refine = (start, reaches, { steps, rounds }, scoreOf) => {
  const [[first, firstReach], [second, secondReach]] = Object.entries(reaches);
  let view = start;
  for (let round = 0; round < rounds; round++) {
    const [count, unit] =
      round === 0 ? [steps, 1 / steps] : [2, 1 / steps / 2.5 ** round];
    const offsets = Array.from(
      { length: 2 * count + 1 },
      (_, i) => (i - count) * unit,
    );
    const around = view;
    view = best(
      offsets.flatMap(a =>
        offsets.map(b => ({
          ...around,
          [first]: around[first] + a * firstReach,
          [second]: around[second] + b * secondReach,
        })),
      ),
      scoreOf,
    );
  }
  return view;
};

/** The view in which rows are level: roughly from each patch of text, then exactly from the ink of whole rows. */
export const levelRows = (patches, ink) =>
  refine(
    roughView(patches),
    { angle: 0.012, fan: 0.06 },
    { steps: 4, rounds: 3 },
    view => {
      const flatten = flattener(view);
      return crowding(
        ink.map(point => flatten(point)[1]),
        0.001,
      );
    },
  );

/** The same view, in which also the edges of cells stand under one another. */
export const plumbColumns = (level, edges) =>
  refine(
    { ...level, shear: 0, taper: 0 },
    { shear: 0.2, taper: 0.6 },
    { steps: 24, rounds: 3 },
    view => {
      const flatten = flattener(view);
      // One margin alone fits many views, so the mildest wins.
      return (
        crowding(
          edges.map(point => flatten(point)[0]),
          0.002,
        ) *
        (1 - 0.3 * view.taper ** 2 - view.shear ** 2)
      );
    },
  );
