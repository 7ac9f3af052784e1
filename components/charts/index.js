export { BarChart } from "./BarChart";
export { Legend } from "./ChartFrame";
export { LineChart } from "./LineChart";
