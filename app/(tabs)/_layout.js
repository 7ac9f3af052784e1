import { TabBar, Tabs } from "../../components/shell";

export default function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: "Today", icon: "today" }} />
      <Tabs.Screen name="activities" options={{ title: "Activities", icon: "list" }} />
      <Tabs.Screen name="goals" options={{ title: "Goals", icon: "target" }} />
      <Tabs.Screen name="insights" options={{ title: "Insights", icon: "chart" }} />
      <Tabs.Screen name="profile" options={{ title: "Profile", icon: "user" }} />
    </Tabs>
  );
}
