import { layoutChart } from './layoutChart';

const layOut = (...points) => {
  const chart = layoutChart({
    lines: [{ points }],
    width: 300,
    height: 200,
    formatValue: String,
    formatTime: time => `day ${time}`,
  });
  return { ...chart, points: chart.runs.flatMap(run => run.points) };
};

test('points sit at their true dates, and labels that would touch are left out', () => {
  const { points, timeLabels } = layOut(
    { time: 0, value: 1 },
    { time: 10, value: 2 },
    { time: 100, value: 3 },
  );
  const [first, second, last] = points.map(({ x }) => x);
  expect((second - first) / (last - first)).toBeCloseTo(0.1);
  expect(timeLabels.map(({ text }) => text)).toEqual(['day 100', 'day 0']);
});

test.each([0, -2.5, 135])('a lone point of %d lies inside the plot', value => {
  const { plot, points, bands } = layOut({ time: 5, value });
  expect(points[0].x).toBe((plot.left + plot.right) / 2);
  expect(points[0].y).toBeGreaterThan(plot.top);
  expect(points[0].y).toBeLessThanOrEqual(plot.bottom);
  expect(bands).toEqual([]);
});

test("a one-sided range reaches the plot's edge", () => {
  const under = layOut({ time: 0, value: 5, low: null, high: 5 });
  expect(under.bands).toMatchObject([
    { top: under.points[0].y, bottom: under.plot.bottom },
  ]);
  const over = layOut({ time: 0, value: 1.45, low: 1.45, high: null });
  expect(over.bands).toMatchObject([
    { top: over.plot.top, bottom: over.points[0].y },
  ]);
});

test("each point is drawn against its own lab's range", () => {
  const { points, bands } = layOut(
    { time: 0, value: 125, low: 120, high: 160 },
    { time: 1, value: 125, low: 120, high: 160 },
    { time: 2, value: 125, low: 130, high: 170 },
    { time: 3, value: 140 },
  );
  const isInBand = ({ x, y }) =>
    bands.some(
      band =>
        x > band.left && x < band.right && y > band.top && y < band.bottom,
    );
  expect(bands).toHaveLength(2);
  expect(points.map(isInBand)).toEqual([true, true, false, false]);
});

test('a missing value breaks the line', () => {
  const { runs } = layOut(
    ...[1, 2, null, null, 3].map((value, time) => ({ time, value })),
  );
  expect(runs.map(run => run.points.map(({ time }) => time))).toEqual([
    [0, 1],
    [4],
  ]);
});
