import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Change } from "@/lib/components/Change";
import type { ChooserProps } from "@/lib/components/choice";
import { Section } from "@/lib/components/Section";
import { Segments } from "@/lib/components/Segments";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { Text } from "@/lib/components/Text";
import { type Preferences, setPreferences, usePreferences } from "@/lib/storage/preferences";
import { space } from "@/lib/theme";
import { useSettingsStrings } from "./strings";

function Setting<Value>({ sample, ...chooser }: ChooserProps<Value> & { sample?: ReactNode }): ReactNode {
  return (
    <View style={styles.setting}>
      <View style={styles.head}>
        <Text variant="label" style={styles.label}>
          {chooser.label}
        </Text>
        {sample}
      </View>
      <Segments {...chooser} />
    </View>
  );
}

export function DisplaySection(): ReactNode {
  const t = useSettingsStrings();
  const chosen = usePreferences();
  return (
    <Section title={t("display")}>
      <Setting<Preferences["language"]>
        label={t("language")}
        options={[
          { value: "system", label: t("system") },
          { value: "ja", label: "日本語" },
          { value: "en", label: "English" },
        ]}
        value={chosen.language}
        onChange={(language) => setPreferences({ language })}
      />
      <Setting
        label={t("theme")}
        options={(["system", "light", "dark"] as const).map((value) => ({ value, label: t(value) }))}
        value={chosen.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <Setting
        label={t("riseColour")}
        options={(["green", "red"] as const).map((value) => ({ value, label: t(`riseColour.${value}`) }))}
        value={chosen.riseColour}
        onChange={(riseColour) => setPreferences({ riseColour })}
        sample={
          <View style={styles.head}>
            <Change variant="caption" percent={1.2} />
            <Change variant="caption" percent={-0.8} />
          </View>
        }
      />
      <SwitchRow
        title={t("amountsHidden")}
        subtitle={t("amountsHiddenHint")}
        value={chosen.amountsHidden}
        onChange={(amountsHidden) => setPreferences({ amountsHidden })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.sm, paddingVertical: space.sm },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    maxWidth: "100%",
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
