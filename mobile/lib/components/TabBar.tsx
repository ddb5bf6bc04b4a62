import type { BottomTabBarProps } from "expo-router/js-tabs";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCommonStrings } from "@/lib/i18n/strings";
import { size, space, usePalette } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

export const TAB_ICONS = {
  index: "home",
  discover: "search",
  plans: "repeat",
  community: "message-circle",
  assets: "pie-chart",
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: palette.page, borderColor: palette.hairline, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab key={route.key} route={route} selected={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  route: BottomTabBarProps["state"]["routes"][number];
  selected: boolean;
}

// The bar renders several times at every navigation, even from behind another screen.
const Tab = memo(function Tab({ route, selected, navigation }: TabProps): ReactNode {
  const t = useCommonStrings();
  const name = route.name as keyof typeof TAB_ICONS;
  const tone = selected ? "accent" : "quiet";
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      style={styles.tab}
      onPress={() => {
        // The screen listens for this to scroll to its top.
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
        if (!selected) navigation.navigate(route.name, route.params);
      }}
    >
      <Icon name={TAB_ICONS[name]} size={22} tone={tone} />
      <Text variant="micro" tone={tone} weight={selected ? "700" : "600"} maxScale={1}>
        {t(`tab.${name}`)}
      </Text>
    </Touch>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: {
    height: size.tabBar,
    width: "100%",
    maxWidth: size.page,
    alignSelf: "center",
    flexDirection: "row",
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
});
