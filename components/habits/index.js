export { HabitChips } from "./HabitChips";
export { HabitKeeper } from "./HabitKeeper";
export { HabitsScreen } from "./HabitsScreen";
export { ImpulseScreen } from "./ImpulseScreen";
export { PullButton } from "./PullButton";
export { ReadinessCard } from "./ReadinessCard";
export { NudgeRows, SleepRows } from "./SettingRows";
