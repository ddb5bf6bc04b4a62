import { listFavourites, putFavourite, removeFavourite } from "@kotsubu/core/api/favourites";
import { getInstrument } from "@kotsubu/core/api/market";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { call } from "@/lib/api/call";
import { useSavedChoice } from "@/lib/api/useSavedChoice";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { Touch } from "@/lib/components/Touch";
import { useSession } from "@/lib/session/useSession";
import { size, usePalette } from "@/lib/theme";
import { useFavouriteStrings } from "./strings";

// Drawn here because the icon font's star cannot be filled.
const STAR = "M12 2.6l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6L2.5 9.6l6.6-.9z";

export function StarButton({ code, starred: saved }: { code: string; starred: boolean }): ReactNode {
  const palette = usePalette();
  const t = useFavouriteStrings();
  const { signedIn } = useSession();
  const [invitation, setInvitation] = useState<"open" | "accepted" | "closed">("closed");
  const [starred, choose] = useSavedChoice(saved, {
    subject: `favourite ${code}`,
    save: (wanted) =>
      wanted ? call(putFavourite, { params: { code } }) : call(removeFavourite, { params: { code } }),
    refreshes: [getInstrument, listFavourites],
  });
  const color = starred ? palette.accent : palette.main;
  return (
    <>
      <Touch
        role="checkbox"
        aria-label={t("star")}
        aria-checked={starred}
        onPress={() => (signedIn ? choose(!starred) : setInvitation("open"))}
        style={styles.target}
      >
        <Svg width={24} height={24}>
          <Path
            d={STAR}
            fill={starred ? color : "none"}
            stroke={color}
            strokeWidth={1.85}
            strokeLinejoin="round"
          />
        </Svg>
      </Touch>
      <ConfirmDialog
        open={invitation === "open"}
        title={t("signInTitle")}
        message={t("signInText")}
        confirmLabel={t("signIn")}
        onConfirm={() => setInvitation("accepted")}
        onClose={() => setInvitation((state) => (state === "open" ? "closed" : state))}
        onClosed={() => invitation === "accepted" && router.push("/sign-in")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { width: size.target, height: size.target, alignItems: "center", justifyContent: "center" },
});
