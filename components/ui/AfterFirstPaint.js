import { startTransition, useEffect, useState } from "react";

/** Mounts its children once what is around them has been shown, without holding up a tap. */
export function AfterFirstPaint({ children }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return isDue ? children : null;
}
