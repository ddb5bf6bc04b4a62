import type { InboxItem } from "@kotsubu/core/api/inbox";
import { dayOf, yearOf } from "@kotsubu/core/calendar/day";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useService } from "@/lib/api/useService";
import { Disc } from "@/lib/components/Disc";
import { Icon } from "@/lib/components/Icon";
import { ListRow } from "@/lib/components/ListRow";
import { Text } from "@/lib/components/Text";
import { useDates } from "@/lib/i18n/dates";
import { space } from "@/lib/theme";
import { useInboxStrings } from "./strings";
import { useNoticeView } from "./useNoticeView";

const TAB_PATHS = ["/", "/plans"];

function open(path: string): void {
  // Pushing a tab would stack a second set of tabs on the first.
  if (TAB_PATHS.includes(path)) router.dismissTo(path);
  else router.push(path);
}

export function NoticeRow({
  item: { notice, createdAt },
  isNew,
}: {
  item: InboxItem;
  isNew: boolean;
}): ReactNode {
  const t = useInboxStrings();
  const dates = useDates();
  const { today } = useService();
  const view = useNoticeView()(notice);
  if (!view) return null;
  const isThisYear = yearOf(dayOf(Date.parse(createdAt))) === yearOf(today);
  return (
    <ListRow
      testID="notice"
      left={
        <Disc diameter={40} style={styles.disc}>
          <Icon name={view.icon} size={18} tone={view.warns ? "danger" : "second"} />
        </Disc>
      }
      title={view.title}
      subtitle={
        <>
          {view.text ? (
            <Text variant="caption" tone="second">
              {view.text}
            </Text>
          ) : null}
          <View style={styles.when}>
            {isNew && (
              <Text variant="caption" weight="700" tone="accent">
                {t("unread")}
              </Text>
            )}
            <Text variant="caption" tone="quiet">
              {isThisYear ? dates.dayAndTime(createdAt) : dates.day(createdAt)}
            </Text>
          </View>
        </>
      }
      onPress={() => open(view.path)}
    />
  );
}

const styles = StyleSheet.create({
  disc: { alignSelf: "flex-start" },
  when: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
