import { useEffect, useRef } from "react";
import { useSyncStatus } from "../../hooks/store";
import { useToast } from "../ui";

/** Says why, at the moment when a refused change is rolled back, on whichever screen is open. */
export function RefusalToasts() {
  const toast = useToast();
  const latest = useSyncStatus(({ refusals }) => refusals.at(-1));
  const told = useRef(latest);
  useEffect(() => {
    if (latest && latest !== told.current) toast(`Undone: ${latest.message}`);
    told.current = latest;
  }, [latest, toast]);
  return null;
}
