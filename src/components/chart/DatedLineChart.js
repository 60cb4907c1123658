import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, G, Line, Polygon, Rect, Text } from 'react-native-svg';
import { colors } from '../../styles/colors';
import { fonts } from '../../styles/type';
import { LABEL_SIZE, layoutChart } from './layoutChart';

const HEIGHT = 210;
const LABEL = {
  fontFamily: fonts.regular,
  fontSize: LABEL_SIZE,
  fill: colors.secondary,
};

const Ground = ({ plot, bands, valueLabels, timeLabels }) => (
  <Svg width={plot.right} height={HEIGHT} style={styles.layer}>
    {bands.map(({ left, right, top, bottom }, at) => (
      <Rect
        key={at}
        testID="chart-band"
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={colors.goodWash}
      />
    ))}
    {valueLabels.map(({ text, x, y }) => (
      <G key={y}>
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={colors.border}
          strokeDasharray="2 4"
        />
        <Text {...LABEL} x={x} y={y + LABEL_SIZE / 3} textAnchor="end">
          {text}
        </Text>
      </G>
    ))}
    {timeLabels.map(({ text, x, y }) => (
      <Text key={x} {...LABEL} x={x} y={y} textAnchor="middle">
        {text}
      </Text>
    ))}
  </Svg>
);

// The library is given pixels, so that its lines meet the bands and marks. It keeps 10 above its plot, as the layout does.
const Lines = ({ plot, runs }) => {
  const dataSet = runs
    .filter(({ points }) => points.length > 1)
    .map(({ points, color, isDashed }) => ({
      color,
      strokeDashArray: isDashed ? [5, 5] : undefined,
      // It sizes its canvas from the spacing, and prints `x` where a label is empty.
      spacing: plot.right / points.length,
      data: points.map(({ x, y }) => ({
        x,
        value: plot.bottom - y,
        label: ' ',
      })),
    }));
  return (
    dataSet.length > 0 && (
      <View testID="chart-lines" style={styles.layer}>
        <LineChart
          // It keeps the `x` that it first drew, even when the width or a date has changed.
          key={dataSet.flatMap(({ data }) => data.map(({ x }) => x)).join()}
          dataSet={dataSet}
          width={plot.right}
          height={plot.bottom - plot.top}
          maxValue={plot.bottom - plot.top}
          xOffset={0}
          xScale={1}
          initialSpacing={0}
          endSpacing={0}
          thickness={2.5}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={plot.top}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      </View>
    )
  );
};

const Mark = ({ x, y, shape, color, radius }) => {
  const look = {
    testID: 'chart-point',
    fill: color,
    stroke: colors.surface,
    strokeWidth: radius / 4,
  };
  if (!shape) {
    return <Circle {...look} cx={x} cy={y} r={radius} />;
  }
  const tip = y + radius * (shape === 'below' ? 2 : -2);
  return (
    <Polygon
      {...look}
      points={`${x - radius * 1.4},${y} ${x + radius * 1.4},${y} ${x},${tip}`}
    />
  );
};

const Marks = ({ plot, runs }) => (
  <Svg width={plot.right} height={HEIGHT} style={styles.layer}>
    {runs
      .filter(({ hasMarks, points }) => hasMarks || points.length === 1)
      .flatMap(({ color, hasMarks, points }) =>
        points.map(point => ({ color, radius: hasMarks ? 6 : 3, ...point })),
      )
      .map((mark, at) => (
        <Mark key={at} {...mark} />
      ))}
  </Svg>
);

/**
 * Lines over true time. A line is `{color, isDashed, hasMarks, points}`, and at least one has a value.
 * A point, oldest first, is `{time, value}`; a null value breaks the line. It may also have its own
 * `color`, a `shape` (`below` or `above`) when the value is only a bound, and a band from `low` to `high`.
 * `formatValue` and `formatTime` write the axes. `label` says it all to a screen reader.
 */
const DatedLineChart = ({ label, ...content }) => {
  const [width, setWidth] = useState(0);
  const chart = width > 0 && layoutChart({ ...content, width, height: HEIGHT });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {chart && (
        <>
          <Ground {...chart} />
          <Lines {...chart} />
          <Marks {...chart} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', top: 0, left: 0 },
});

export default DatedLineChart;
