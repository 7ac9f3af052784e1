const DEFAULT_TONES = ["accent", "good", "warn", "bad"];

export function withTones(series) {
  return series.map((one, index) => ({ tone: DEFAULT_TONES[index], ...one }));
}

/** Maps values to heights between `top` and `bottom`. The range always holds zero. */
export function verticalScale(values, top, bottom) {
  const numbers = values.filter(Number.isFinite);
  const lowest = Math.min(0, ...numbers);
  const highest = Math.max(0, ...numbers);
  return (value) => bottom - ((value - lowest) / (highest - lowest || 1)) * (bottom - top);
}
