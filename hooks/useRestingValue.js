import { startTransition, useEffect, useState } from "react";

const REST_MS = 150;

/** The value as it was when it last held still, for what is too costly to draw on every change. */
export function useRestingValue(value) {
  const [resting, setResting] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setResting(value)), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return resting;
}
