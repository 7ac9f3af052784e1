import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from "react-native-svg";

const SHAPES = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Draws one of Lucide's icons, which is a list of `[tag, attributes]`. */
export function Glyph({ shapes, ...svg }) {
  return (
    <Svg fill="none" strokeLinecap="round" strokeLinejoin="round" {...svg}>
      {shapes.map(([tag, attributes], index) => {
        const Shape = SHAPES[tag];
        return <Shape key={index} {...attributes} />;
      })}
    </Svg>
  );
}
