export { RecentActivity } from "./RecentActivity";
export { RemainingCard } from "./RemainingCard";
export { TodayNotices } from "./TodayNotices";
