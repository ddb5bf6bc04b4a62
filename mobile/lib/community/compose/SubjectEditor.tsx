import { previewSubject, type Subject } from "@kotsubu/core/api/community";
import { MOVE_RANGES } from "@kotsubu/core/community/rules";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { Chip } from "@/lib/components/Chip";
import { Chips } from "@/lib/components/Chips";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { PostSubject } from "../post/PostSubject";
import { RecordSheet } from "./RecordSheet";
import { useComposeStrings } from "./strings";
import { TagSheet } from "./TagSheet";

const NOTHING = { code: null, tradeId: null, planId: null, move: null, showAmounts: false };

interface SubjectEditorProps {
  subject: Subject;
  onChange: (changes: Subject) => void;
  /** For an edit, which can change the tag and no more. */
  tagOnly?: boolean;
}

/** Chooses what a post is about, and shows it exactly as readers will see it. */
export function SubjectEditor({ subject, onChange, tagOnly }: SubjectEditorProps): ReactNode {
  const t = useComposeStrings();
  const errorText = useErrorText();
  const { holder } = useSession();
  const [picking, setPicking] = useState<"tag" | "record">();
  const { code, tradeId, planId, move, showAmounts = false } = subject;
  const isRecord = Boolean(tradeId || planId);
  const isChosen = isRecord || Boolean(code);
  const preview = useApi(
    previewSubject,
    { query: { code, tradeId, planId, move, showAmounts: String(showAmounts) } },
    { enabled: isChosen, keepPrevious: isChosen, saved: false },
  );

  const close = (): void => setPicking(undefined);
  function choose(chosen: Subject): void {
    onChange({ ...NOTHING, ...chosen });
    close();
  }

  return (
    <View>
      {isChosen && preview.data && <PostSubject {...preview.data} />}
      {isChosen && preview.error && <Banner kind="warning" text={errorText(preview.error)} />}
      {move && (
        <Chips
          wrap
          label={t("period")}
          options={MOVE_RANGES.map((value) => ({ value, label: t(`range.${value}`) }))}
          value={move}
          onChange={(value) => onChange({ move: value })}
        />
      )}
      <View style={styles.chips}>
        {!isChosen && <Chip icon="tag" label={t("tag")} onPress={() => setPicking("tag")} />}
        {!isChosen && holder && !tagOnly && (
          <Chip icon="paperclip" label={t("attach")} onPress={() => setPicking("record")} />
        )}
        {code && !isRecord && !move && !tagOnly && (
          <Chip icon="activity" label={t("addMove")} onPress={() => onChange({ move: "1M" })} />
        )}
        {isChosen && (
          <Chip icon="x" label={t("remove")} onPress={() => onChange(move ? { move: null } : NOTHING)} />
        )}
      </View>
      {isRecord && <AmountsSwitch value={showAmounts} onChange={onChange} />}
      <TagSheet open={picking === "tag"} onClose={close} onPick={(picked) => choose({ code: picked })} />
      <RecordSheet open={picking === "record"} onClose={close} onPick={choose} />
    </View>
  );
}

export function AmountsSwitch({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (changes: Subject) => void;
}): ReactNode {
  const t = useComposeStrings();
  return (
    <SwitchRow
      last
      title={t("showAmounts")}
      subtitle={t("showAmountsHint")}
      value={value}
      onChange={(showAmounts) => onChange({ showAmounts })}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
