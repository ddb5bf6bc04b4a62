import type { User } from "@kotsubu/core/api/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { refresh } from "@/lib/api/cache";
import { Button } from "@/lib/components/Button";
import { Icon } from "@/lib/components/Icon";
import { Monogram } from "@/lib/components/Monogram";
import { Screen } from "@/lib/components/Screen";
import { Touch } from "@/lib/components/Touch";
import { TimeJump } from "@/lib/demo/TimeJump";
import { Bell } from "@/lib/inbox/Bell";
import { Gate } from "@/lib/session/Gate";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { size, space } from "@/lib/theme";
import { AccountHome } from "./AccountHome";
import { GuestHome } from "./GuestHome";
import { useHomeStrings } from "./strings";

export function HomeScreen(): ReactNode {
  const sessionWords = useSessionStrings();
  const { signedIn, user, holder } = useSession();
  return (
    <Screen
      tab
      headerContent={<Avatar user={user} />}
      headerRight={
        signedIn ? (
          <>
            <TimeJump />
            <Bell />
          </>
        ) : (
          <Button
            kind="quiet"
            compact
            label={sessionWords("signIn")}
            onPress={() => router.push("/sign-in")}
          />
        )
      }
      onRefresh={refresh}
      testID="home"
    >
      {signedIn ? <Gate need="member">{holder ? <AccountHome /> : <GuestHome />}</Gate> : <GuestHome />}
    </Screen>
  );
}

function Avatar({ user }: { user: User | undefined }): ReactNode {
  return (
    <Touch
      aria-label={useHomeStrings()("settings")}
      onPress={() => router.push("/settings")}
      style={styles.avatar}
    >
      {user ? <Monogram name={user.displayName} round size={36} /> : <Icon name="settings" size={22} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.target,
    height: size.target,
    marginLeft: -space.xs,
    alignItems: "center",
    justifyContent: "center",
  },
});
