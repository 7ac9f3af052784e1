import { useNudgeSchedule, useSleepReading, useStoredReadiness } from "../../hooks/habits";

/** The work that goes on behind every screen. */
export function HabitKeeper() {
  useSleepReading();
  useStoredReadiness();
  useNudgeSchedule();
  return null;
}
