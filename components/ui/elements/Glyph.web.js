export function Glyph({ shapes, ...svg }) {
  return (
    <svg className="glyph" {...svg}>
      {shapes.map(([Shape, attributes], index) => (
        <Shape key={index} {...attributes} />
      ))}
    </svg>
  );
}
