import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Path } from "react-native-svg";
import { useColors } from "../../context/theme";
import { ChartFrame, ChartLabel, DASHES, LABEL_BAND } from "./ChartFrame";
import { verticalScale, withTones } from "./scale";

const READOUT_BAND = 26;
const SIDE = 5;
const AXIS_LABELS = 5;
const ROOM_FOR_ALL_LABELS = 200;

function pathThrough(values, x, y) {
  const step = (value, index) =>
    `${Number.isFinite(values[index - 1]) ? "L" : "M"}${x(index)} ${y(value)}`;
  return values.map((value, index) => (Number.isFinite(value) ? step(value, index) : "")).join("");
}

function spreadIndexes(count, width) {
  const length = width < ROOM_FOR_ALL_LABELS ? 3 : AXIS_LABELS;
  const at = (_, place) => Math.round((place * (count - 1)) / (length - 1));
  return [...new Set(Array.from({ length }, at))];
}

/**
 * Each of `series` is `{ name, values, tone?, dashed?, faint? }`, with a value or null for each of
 * `labels`. Faint ones are background: they get no readout, and may share a name in the legend.
 * `reference` is a level line, `{ name, value }`. The values at one point are written above the
 * chart: at first the first series' last, then wherever the member touches.
 */
export function LineChart({ series, labels, reference, format, summary, height = 190 }) {
  const colors = useColors();
  const [touched, setTouched] = useState(null);
  const toned = withTones(series);
  const heights = [...series.flatMap((one) => one.values), reference?.value];
  const y = verticalScale(heights, READOUT_BAND, height - LABEL_BAND);
  const lastIndex = labels.length - 1;
  const latest = Math.max(series[0].values.map(Number.isFinite).lastIndexOf(true), 0);
  const shown = Math.min(touched ?? latest, lastIndex);
  const points = toned.filter((one) => !one.faint && Number.isFinite(one.values[shown]));
  const figures = new Set(points.map((one) => format(one.values[shown])));

  function draw(width) {
    const x = (index) => SIDE + (index / (lastIndex || 1)) * (width - 2 * SIDE);
    const level = (value) => ({ x1: 0, x2: width, y1: y(value), y2: y(value) });
    return (
      <>
        <Line {...level(0)} stroke={colors.line} />
        {reference && (
          <Line {...level(reference.value)} stroke={colors.warn} strokeDasharray={DASHES} />
        )}
        <Line x1={x(shown)} x2={x(shown)} y1={READOUT_BAND - 8} y2={y(0)} stroke={colors.line} />
        {[...toned].reverse().map((one, index) => (
          <Path
            key={index}
            d={pathThrough(one.values, x, y)}
            fill="none"
            stroke={colors[one.tone]}
            strokeWidth={one.faint ? 1 : one.dashed ? 1.5 : 2.5}
            strokeLinejoin="round"
            strokeDasharray={one.dashed ? DASHES : undefined}
          />
        ))}
        {points.map((one) => (
          <Circle
            key={one.name}
            cx={x(shown)}
            cy={y(one.values[shown])}
            r={4}
            fill={colors[one.tone]}
          />
        ))}
        <ChartLabel strong x={x(shown)} y={12} width={width}>
          {[labels[shown], ...figures].join("  ·  ")}
        </ChartLabel>
        {spreadIndexes(labels.length, width).map((index) => (
          <ChartLabel key={index} x={x(index)} y={height - 4} width={width}>
            {labels[index]}
          </ChartLabel>
        ))}
      </>
    );
  }

  function overlay(width) {
    function follow({ nativeEvent }) {
      const index = Math.round(((nativeEvent.locationX - SIDE) / (width - 2 * SIDE)) * lastIndex);
      setTouched(Math.max(index, 0));
    }
    return (
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const legend = [
    ...new Map(toned.map((one) => [one.name, { ...one, thin: true }])).values(),
    ...(reference
      ? [{ name: `${reference.name} ${format(reference.value)}`, tone: "warn", dashed: true }]
      : []),
  ];
  return <ChartFrame {...{ summary, height, legend, draw, overlay }} />;
}
