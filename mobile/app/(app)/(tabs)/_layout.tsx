import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TAB_ICONS, TabBar } from "@/lib/components/TabBar";

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
