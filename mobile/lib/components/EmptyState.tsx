import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/lib/theme";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconDisc } from "./IconDisc";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  success?: boolean;
  title: string;
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, success, title, text, action, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.frame}>
      <IconDisc icon={icon} success={success} />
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
  below: { marginTop: space.md },
  children: { gap: space.sm },
});
