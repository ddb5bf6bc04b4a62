import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TAB_ICONS, TabBar } from "@/lib/components/TabBar";
import { useFirstVisit } from "@/lib/session/useFirstVisit";

// One element, so that the navigator is not drawn again each time `useFirstVisit` hears of a new path.
const TABS = (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {Object.keys(TAB_ICONS).map((name) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);

export default function TabsLayout(): ReactNode {
  return useFirstVisit() ? <Redirect href="/welcome" /> : TABS;
}
