export const LABEL_SIZE = 12;
const LETTER_WIDTH = 7;
const MARGIN = { top: 10, bottom: 28, label: 8 };
// Keeps the first and last point clear of the plot's edges.
const INSET = 22;
const HEADROOM = 0.18;

const spanOf = numbers => [Math.min(...numbers), Math.max(...numbers)];

const scale =
  ([from, to], [start, end]) =>
  value =>
    from === to
      ? (start + end) / 2
      : start + ((value - from) / (to - from)) * (end - start);

/** The labels that fit. An earlier one wins over a later one that it would touch. */
const withoutOverlaps = labels =>
  labels.reduce(
    (kept, label) =>
      kept.some(
        other => Math.abs(other.at - label.at) < (other.size + label.size) / 2,
      )
        ? kept
        : [...kept, label],
    [],
  );

/** A line's unbroken runs. A point without a value is a gap. */
const runsOf = points => {
  const runs = [[]];
  points.forEach(point =>
    point.value === null ? runs.push([]) : runs.at(-1).push(point),
  );
  return runs.filter(run => run.length > 0);
};

/** Each point's range reaches halfway to its neighbours, and an open end reaches the plot's edge. */
const bandsOf = (points, plot, y) => {
  const bands = [];
  points.forEach(({ x, low = null, high = null }, at) => {
    const right = points[at + 1] ? (x + points[at + 1].x) / 2 : plot.right;
    const last = bands.at(-1);
    if (last?.low === low && last.high === high) {
      last.right = right;
    } else {
      bands.push({ low, high, left: last?.right ?? plot.left, right });
    }
  });
  return bands
    .filter(({ low, high }) => low !== null || high !== null)
    .map(({ low, high, left, right }) => ({
      left,
      right,
      top: high === null ? plot.top : y(high),
      bottom: low === null ? plot.bottom : y(low),
    }));
};

/** Where everything in a DatedLineChart goes, in pixels. */
export const layoutChart = ({
  lines,
  width,
  height,
  formatValue,
  formatTime,
}) => {
  const points = lines.flatMap(line => runsOf(line.points).flat());
  const newestFirst = [...points].sort((a, b) => b.time - a.time);
  const limits = newestFirst
    .flatMap(({ low, high }) => [low, high])
    .filter(Number.isFinite);
  const extremes = spanOf(points.map(({ value }) => value));
  const levels = [...limits, ...extremes];

  const [least, most] = spanOf(levels);
  const room = (most - least || Math.abs(most) || 1) * HEADROOM;
  // "Under 5" means anything down to zero.
  const reachesZero = points.some(
    ({ low = null, high = null, shape }) =>
      shape === 'below' || (low === null && high !== null),
  );
  const floor =
    least < 0 ? least - room : Math.max(0, reachesZero ? 0 : least - room);

  const widest = Math.max(...levels.map(level => formatValue(level).length));
  const plot = {
    left: widest * LETTER_WIDTH + MARGIN.label,
    right: width,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const times = spanOf(points.map(({ time }) => time));
  const x = scale(times, [plot.left + INSET, plot.right - INSET]);
  const y = scale(
    [floor, most + Math.max(room, (most - floor) * 0.08)],
    [plot.bottom, plot.top],
  );

  const runs = lines.flatMap(({ points: linePoints, ...look }) =>
    runsOf(linePoints).map(run => ({
      ...look,
      points: run.map(point => ({
        ...point,
        x: x(point.time),
        y: y(point.value),
      })),
    })),
  );

  return {
    plot,
    runs,
    bands: bandsOf(
      runs.flatMap(run => run.points),
      plot,
      y,
    ),
    valueLabels: withoutOverlaps(
      levels.map(level => ({
        text: formatValue(level),
        at: y(level),
        size: LABEL_SIZE * 1.3,
      })),
    ).map(({ text, at }) => ({ text, x: plot.left - MARGIN.label, y: at })),
    timeLabels: withoutOverlaps(
      [times[1], times[0], ...newestFirst.map(({ time }) => time)].map(time => {
        const text = formatTime(time);
        return { text, at: x(time), size: (text.length + 2) * LETTER_WIDTH };
      }),
    ).map(({ text, at }) => ({
      text,
      x: Math.min(at, width - (text.length * LETTER_WIDTH) / 2),
      y: height - MARGIN.label,
    })),
  };
};
