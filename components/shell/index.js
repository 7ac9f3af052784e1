export { AppNavigator } from "./AppNavigator";
export { CrashScreen } from "./CrashScreen";
export { Tabs } from "./navigators";
export { TabBar } from "./TabBar";
