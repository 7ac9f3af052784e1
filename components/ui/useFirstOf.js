import { useState } from "react";
import { Button } from "./Button";

const PAGE_LENGTH = 20;

/** `[shown, button]`: a long list's first part, and a button for the next while there is one. */
export function useFirstOf(items, length = PAGE_LENGTH) {
  const [count, setCount] = useState(length);
  const left = items.length - count;
  const button = left > 0 && (
    <Button
      variant="secondary"
      title={`Show more (${left.toLocaleString("en")} left)`}
      onPress={() => setCount(count + 2 * PAGE_LENGTH)}
    />
  );
  return [items.slice(0, count), button];
}
