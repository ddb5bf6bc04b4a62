import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TAB_ICONS, TabBar } from "@/lib/components/TabBar";
import { useFirstVisit } from "@/lib/session/useFirstVisit";

export default function TabsLayout(): ReactNode {
  if (useFirstVisit()) return <Redirect href="/welcome" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
