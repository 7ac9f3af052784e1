import { useState } from "react";
import { View } from "react-native";
import Svg, { Line, Rect, Text as SvgText } from "react-native-svg";
import { useColors } from "../../context/theme";
import { FONT, SPACE, TYPE } from "../../src/design";
import { Column, Inline, Text } from "../ui";

export const LABEL_BAND = 22;
export const DASHES = "4 4";

/** Gives `draw` and `overlay` the width at hand. A screen reader gets the `summary` for the drawing. */
export function ChartFrame({ summary, height, legend, draw, overlay }) {
  const [width, setWidth] = useState(0);
  // A hidden screen measures zero, and keeps its drawing.
  const measure = ({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last);
  return (
    <Column gap="sm">
      <View onLayout={measure}>
        <View accessible role="img" aria-label={summary} style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {draw(width)}
            </Svg>
          )}
        </View>
        {overlay(width)}
      </View>
      {legend.length > 0 && <Legend items={legend} />}
    </Column>
  );
}

/** Text centred on `x`, but kept inside the chart's `width`. `backed` keeps it legible over bars. */
export function ChartLabel({ x, y, width, strong, backed, children }) {
  const colors = useColors();
  const half = textWidth(children) / 2 + (backed ? 3 : 0);
  const centre = Math.min(Math.max(x, half), width - half);
  return (
    <>
      {backed && (
        <Rect
          x={centre - half}
          y={y - 12}
          width={2 * half}
          height={16}
          rx={5}
          fill={colors.inset}
        />
      )}
      <SvgText
        x={centre}
        y={y}
        textAnchor="middle"
        fontSize={TYPE.tab.fontSize}
        fontFamily={strong ? FONT.semibold : FONT.medium}
        fill={strong ? colors.text : colors.muted}
      >
        {children}
      </SvgText>
    </>
  );
}

/** An estimate, a little on the wide side. */
export function textWidth(text) {
  return String(text).length * TYPE.tab.fontSize * 0.6;
}

/** `items` are `{ name, tone, dashed?, thin? }`. */
function Legend({ items }) {
  const colors = useColors();
  return (
    <Inline wrap gap="md" style={{ rowGap: SPACE.xs }}>
      {items.map(({ name, tone, dashed, thin }) => (
        <Inline key={name} gap="xs">
          <Svg aria-hidden width={14} height={8}>
            <Line
              x1={0}
              x2={14}
              y1={4}
              y2={4}
              stroke={colors[tone]}
              strokeWidth={dashed || thin ? 2 : 6}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          </Svg>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}
