import { useState } from "react";
import { useSelector, useStore } from "react-redux";
import { readinessKeeper, selectIsInformed } from "../../storage/readinessKeeper.js";
import { readinessFor } from "../../utils/habits/index.js";
import { useBook, useToday } from "../store";
import { useSleepDenied } from "./useSleep";
import { useWhenSettled } from "./useWhenSettled";

export function useReadiness() {
  return readinessFor(useBook(), useToday(), { sleepDenied: useSleepDenied() });
}

export function useStoredReadiness() {
  const store = useStore();
  const [keep] = useState(() => readinessKeeper(store));
  const isInformed = useSelector(selectIsInformed);
  useWhenSettled((_, today) => keep(today), `${isInformed} ${useSleepDenied()}`);
}
