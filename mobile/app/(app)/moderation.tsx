import type { ReactNode } from "react";
import { ModerationScreen } from "@/lib/community/moderation/ModerationScreen";
import { useModerationStrings } from "@/lib/community/moderation/strings";
import { Gate } from "@/lib/session/Gate";

export default function ModerationRoute(): ReactNode {
  return (
    <Gate need="member" screen={{ title: useModerationStrings()("title") }}>
      <ModerationScreen />
    </Gate>
  );
}
