import { useEffect, useEffectEvent, useRef } from "react";

// A browser's own thumb is about this wide, and its travel should match the drawn one's.
const BROWSER_THUMB = 16;

/** An unseen range input over the drawn slider, for the browser's own keys, touch and ARIA. */
export function SliderControl({
  label,
  valueText,
  inset,
  onChange,
  onCommit,
  onFocusChange,
  ...range
}) {
  const input = useRef(null);
  const commit = useEffectEvent((event) => onCommit(event.target.valueAsNumber));

  // React's onChange is the browser's "input"; its "change" comes when the thumb is let go.
  useEffect(() => {
    const element = input.current;
    const listener = (event) => commit(event);
    element.addEventListener("change", listener);
    return () => element.removeEventListener("change", listener);
  }, []);

  const side = inset - BROWSER_THUMB / 2;
  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      onFocus={(event) => onFocusChange(event.target.matches(":focus-visible"))}
      onBlur={() => onFocusChange(false)}
      style={{
        position: "absolute",
        left: side,
        width: `calc(100% - ${2 * side}px)`,
        height: "100%",
        margin: 0,
        opacity: 0,
        cursor: "pointer",
      }}
      {...range}
    />
  );
}
