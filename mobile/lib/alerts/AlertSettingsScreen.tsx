import {
  type Favourite,
  getAlertSettings,
  listFavourites,
  putAlertSettings,
  putFavourite,
} from "@kotsubu/core/api/favourites";
import { getInstrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { call } from "@/lib/api/call";
import { useApi } from "@/lib/api/hooks";
import { useSavedChoice } from "@/lib/api/useSavedChoice";
import { Banner } from "@/lib/components/Banner";
import { Chips } from "@/lib/components/Chips";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Section } from "@/lib/components/Section";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { Text } from "@/lib/components/Text";
import { NoFavourites } from "@/lib/favourites/NoFavourites";
import { percentText } from "@/lib/i18n/numbers";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { Gate } from "@/lib/session/Gate";
import { space } from "@/lib/theme";
import { pushGateway } from "./gateway";
import { useAlertStrings } from "./strings";
import { usePushPermission } from "./usePushPermission";

const THRESHOLDS_PCT = [1, 2, 3, 5, 10];

export function AlertSettingsScreen(): ReactNode {
  const t = useAlertStrings();
  const settings = useApi(getAlertSettings, {});
  const favourites = useApi(listFavourites, {});
  const { data: permission, refetch: checkPermission } = usePushPermission();
  const ask = (): void => void pushGateway.requestPermission().then(() => checkPermission());
  const openSettings = (): void => void pushGateway.openSettings().then(() => checkPermission());
  const shares = favourites.data?.items.filter((favourite) => favourite.class === "jp_stock") ?? [];

  return (
    <Gate need="member" screen={{ title: t("title") }}>
      <Screen title={t("title")}>
        <Text tone="second">{t("intro")}</Text>
        <Loaded query={settings}>
          {({ thresholdPct }) => (
            <>
              <Threshold saved={thresholdPct} />
              <Section title={t("shares")}>
                {permission === "denied" && (
                  <Banner
                    icon="bell-off"
                    title={t("deniedTitle")}
                    text={t("deniedText")}
                    action={{ label: t("openSettings"), onPress: openSettings }}
                    style={styles.hint}
                  />
                )}
                {permission === "undetermined" && shares.some(({ alertsOn }) => alertsOn) && (
                  <Banner
                    icon="bell"
                    text={t("undecidedText")}
                    action={{ label: t("allow"), onPress: ask }}
                    style={styles.hint}
                  />
                )}
                <Loaded query={favourites} secondary>
                  {() =>
                    shares.length === 0 ? (
                      <NoFavourites />
                    ) : (
                      shares.map((share) => (
                        <AlertSwitch
                          key={share.code}
                          share={share}
                          onSwitchedOn={permission === "undetermined" ? ask : undefined}
                        />
                      ))
                    )
                  }
                </Loaded>
              </Section>
            </>
          )}
        </Loaded>
      </Screen>
    </Gate>
  );
}

function Threshold({ saved }: { saved: number }): ReactNode {
  const t = useAlertStrings();
  const [thresholdPct, choose] = useSavedChoice(saved, {
    subject: "alert threshold",
    save: (wanted) => call(putAlertSettings, { body: { thresholdPct: wanted } }),
    refreshes: [getAlertSettings],
  });
  const offered = [...new Set([...THRESHOLDS_PCT, saved])].sort((first, second) => first - second);
  return (
    <Section title={t("threshold")}>
      <Chips
        wrap
        label={t("threshold")}
        options={offered.map((value) => ({ value, label: percentText(value) }))}
        value={thresholdPct}
        onChange={choose}
      />
      <Text variant="caption" tone="quiet">
        {t("thresholdHint", { percent: percentText(thresholdPct) })}
      </Text>
    </Section>
  );
}

function AlertSwitch({ share, onSwitchedOn }: { share: Favourite; onSwitchedOn?: () => void }): ReactNode {
  const nameOf = useInstrumentName();
  const { code } = share;
  const [alertsOn, choose] = useSavedChoice(share.alertsOn, {
    subject: `favourite ${code}`,
    save: (wanted) => call(putFavourite, { params: { code }, body: { alertsOn: wanted } }),
    refreshes: [listFavourites, getInstrument],
  });
  return (
    <SwitchRow
      title={nameOf(share)}
      subtitle={code}
      value={alertsOn}
      onChange={(wanted) => {
        choose(wanted);
        if (wanted) onSwitchedOn?.();
      }}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: space.sm },
});
