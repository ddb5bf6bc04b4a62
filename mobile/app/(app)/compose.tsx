import { POST_KINDS } from "@kotsubu/core/community/rules";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ComposeScreen } from "@/lib/community/compose/ComposeScreen";
import { EditPostScreen } from "@/lib/community/compose/EditPostScreen";
import { useComposeStrings } from "@/lib/community/compose/strings";
import { Gate } from "@/lib/session/Gate";

type ComposeParams = Partial<Record<"kind" | "code" | "tradeId" | "planId" | "editId", string>>;

export default function ComposeRoute(): ReactNode {
  const { kind, code, tradeId, planId, editId } = useLocalSearchParams<ComposeParams>();
  return (
    <Gate need="member" screen={{ title: useComposeStrings()("title"), back: "close" }}>
      {editId ? (
        <EditPostScreen id={editId} />
      ) : (
        <ComposeScreen kind={POST_KINDS.find((known) => known === kind)} {...{ code, tradeId, planId }} />
      )}
    </Gate>
  );
}
