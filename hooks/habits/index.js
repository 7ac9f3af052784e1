export { useHabits } from "./useHabits";
export { useImpulse } from "./useImpulse";
export { useNudgeAccess, useNudgeSchedule, useTonight } from "./useNudges";
export { useReadiness, useStoredReadiness } from "./useReadiness";
export { useSleepConnection, useSleepDenied, useSleepReading } from "./useSleep";
