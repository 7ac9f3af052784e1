import { startTransition, useEffect, useState } from "react";

/** False at first, and true in a later render that holds up no tap. */
export function useIsPainted() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => startTransition(() => setPainted(true)), []);
  return isPainted;
}

/** Mounts its children once what is around them has been shown. */
export function AfterFirstPaint({ children }) {
  return useIsPainted() ? children : null;
}
