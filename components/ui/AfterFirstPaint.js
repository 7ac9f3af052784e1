import { useDeferredValue } from "react";

/** For a list, or the end of a long screen: it is mounted once the top has answered the tap. */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
