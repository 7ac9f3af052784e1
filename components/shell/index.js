export { AppNavigator } from "./AppNavigator";
export { CrashScreen } from "./CrashScreen";
export { LAYERING } from "./layering";
export { TabBar } from "./TabBar";
