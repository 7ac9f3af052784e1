export { ActivityList } from "./ActivityList";
export { DayList } from "./DayList";
export { DetailScreen } from "./detail/DetailScreen";
export { EntryScreen } from "./EntryScreen";
export { MissingScreen } from "./MissingScreen";
export { RuleList } from "./RuleList";
export { TotalCard } from "./Totals";
export { TransactionRows } from "./TransactionRows";
