import { Pressable, StyleSheet, View } from "react-native";
import { G, Line, Rect } from "react-native-svg";
import { useColors } from "../../context/theme";
import { INNER_RING } from "../../src/design";
import { hapticTick, toggleState } from "../ui";
import { ChartFrame, ChartLabel, LABEL_BAND, textWidth } from "./ChartFrame";
import { verticalScale, withTones } from "./scale";

const VALUE_BAND = 18;
const WIDEST_BAR = 34;
const LOWEST_BAR = 2;
const GAP = "no data";
const ONE_SERIES = [{ name: "" }];

function valuesOf(bar) {
  return bar.values ?? [bar.value];
}

function describe(bar, series, format) {
  const figures = valuesOf(bar).map((value, index) =>
    `${series[index].name} ${value === null ? GAP : format(value)}`.trim(),
  );
  return `${bar.title ?? bar.label}: ${figures.join(", ")}${bar.partial ? " so far" : ""}`;
}

/**
 * Each of `bars` is `{ key, label, value }`, or has `values`, one for each of `series`
 * (`{ name, tone? }`). A null value is a gap. A bar may also have a `tone`, `partial` (drawn as an
 * outline), a `mark` (a line at that value, named by `markName`), and a longer `title` to be read out.
 * `format` writes a value; `onSelect` gets a tapped bar's key; `summary` is for screen readers.
 */
export function BarChart({
  bars,
  series = ONE_SERIES,
  format,
  summary,
  selectedKey,
  onSelect,
  markName,
  height = 180,
}) {
  const colors = useColors();
  const toned = withTones(series);
  const heights = bars.flatMap((bar) => [...valuesOf(bar), bar.mark]);
  const y = verticalScale(heights, VALUE_BAND, height - LABEL_BAND);
  const selectedIndex = bars.findIndex((bar) => bar.key === selectedKey);
  const figures = bars.map((bar) => (Number.isFinite(bar.value) ? format(bar.value) : ""));

  function figureHeight(bar) {
    const top = y(Math.max(0, bar.value));
    const isMarkInTheWay = top - y(bar.mark) > -2 && top - y(bar.mark) < VALUE_BAND;
    return (isMarkInTheWay ? y(bar.mark) : top) - 6;
  }

  function draw(width) {
    const slot = width / bars.length;
    const figuresFit = figures.every((figure) => textWidth(figure) < slot);
    const labelStep = Math.ceil(Math.max(...bars.map((bar) => textWidth(bar.label) + 4)) / slot);
    const labelAnchor = selectedIndex < 0 ? bars.length - 1 : selectedIndex;
    return (
      <>
        <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.line} />
        {bars.map((bar, index) => {
          const x = slot * (index + 0.5);
          const isSelected = index === selectedIndex;
          const text = { x, width, strong: isSelected };
          return (
            <G key={bar.key}>
              <Bar
                {...{ bar, x, y, slot }}
                series={toned}
                faded={selectedIndex >= 0 && !isSelected}
              />
              {figuresFit && figures[index] !== "" && (
                <ChartLabel {...text} y={figureHeight(bar)}>
                  {figures[index]}
                </ChartLabel>
              )}
              {valuesOf(bar).every((value) => value === null) && (
                <ChartLabel {...text} y={y(0) - 6}>
                  {textWidth(GAP) < slot ? GAP : "–"}
                </ChartLabel>
              )}
              {(labelAnchor - index) % labelStep === 0 && (
                <ChartLabel {...text} y={height - 4}>
                  {bar.label}
                </ChartLabel>
              )}
            </G>
          );
        })}
        {!figuresFit && Boolean(figures[selectedIndex]) && (
          <ChartLabel
            strong
            backed
            x={slot * (selectedIndex + 0.5)}
            y={figureHeight(bars[selectedIndex])}
            width={width}
          >
            {figures[selectedIndex]}
          </ChartLabel>
        )}
      </>
    );
  }

  function select(key) {
    hapticTick();
    onSelect(key);
  }

  const targets = onSelect && (
    <View style={[StyleSheet.absoluteFill, styles.targets]}>
      {bars.map((bar) => (
        <Pressable
          key={bar.key}
          role="button"
          aria-label={describe(bar, series, format)}
          {...toggleState(bar.key === selectedKey)}
          onPress={() => select(bar.key)}
          style={styles.target}
        />
      ))}
    </View>
  );
  const legend = [...toned, { name: markName, tone: "warn", thin: true }].filter(
    ({ name }) => name,
  );
  return <ChartFrame {...{ summary, height, legend, draw }} overlay={() => targets} />;
}

function Bar({ bar, series, x, y, slot, faded }) {
  const colors = useColors();
  const thickness = Math.min((slot * 0.68) / series.length, WIDEST_BAR);
  const left = x - (thickness * series.length) / 2;
  return (
    <>
      {valuesOf(bar).map((value, index) => {
        if (value === null) return null;
        const color = colors[bar.tone ?? series[index].tone];
        const length = Math.max(Math.abs(y(value) - y(0)), LOWEST_BAR);
        return (
          <Rect
            key={series[index].name}
            x={left + index * thickness + 1}
            y={value < 0 ? y(0) : y(0) - length}
            width={Math.max(thickness - 2, 1)}
            height={length}
            rx={Math.min(5, thickness / 3)}
            fill={color}
            fillOpacity={bar.partial ? 0.22 : 1}
            stroke={bar.partial && length > LOWEST_BAR ? color : "none"}
            strokeDasharray="3 3"
            opacity={faded ? 0.45 : 1}
          />
        );
      })}
      {Number.isFinite(bar.mark) && (
        <Line
          x1={left - 3}
          x2={2 * x - left + 3}
          y1={y(bar.mark)}
          y2={y(bar.mark)}
          stroke={colors.warn}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  targets: { flexDirection: "row" },
  target: { flex: 1, ...INNER_RING },
});
