import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, usePalette } from "@/lib/theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: usePalette().fill }]}>
        <Icon name={icon} size={26} tone="second" />
      </View>
      <Text variant="lead" weight="700" align="center">
        {title}
      </Text>
      {text ? (
        <Text tone="quiet" align="center">
          {text}
        </Text>
      ) : null}
      {action && <Button kind="outline" compact {...action} style={styles.below} />}
      {children ? <View style={[styles.below, styles.children]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center", gap: space.sm, paddingVertical: space.section },
  disc: {
    width: 64,
    height: 64,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: radius.pill,
  },
  below: { marginTop: space.md },
  children: { gap: space.sm },
});
