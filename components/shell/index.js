export { AppNavigator } from "./AppNavigator";
export { CrashScreen } from "./CrashScreen";
export { TabBar } from "./TabBar";
