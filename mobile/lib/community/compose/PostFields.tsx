import type { Post } from "@kotsubu/core/api/community";
import { POST_KINDS, type PostKind } from "@kotsubu/core/community/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chips } from "@/lib/components/Chips";
import { space, usePalette } from "@/lib/theme";
import { usePostStrings } from "../post/strings";
import { BodyCounter, BodyInput } from "./BodyField";
import { useComposeStrings } from "./strings";

interface PostFieldsProps {
  kind: Post["kind"];
  body: string;
  onKind?: (kind: PostKind) => void;
  onBody: (body: string) => void;
}

/** The kind, where it can be chosen, and the text with its counter. */
export function PostFields({ kind, body, onKind, onBody }: PostFieldsProps): ReactNode {
  const t = useComposeStrings();
  const postStrings = usePostStrings();
  return (
    <View style={[styles.fields, { borderColor: usePalette().hairline }]}>
      {onKind && kind !== "reply" && (
        <Chips
          wrap
          label={t("kind")}
          options={POST_KINDS.map((value) => ({ value, label: postStrings(`kind.${value}`) }))}
          value={kind}
          onChange={onKind}
        />
      )}
      <BodyInput
        autoFocus
        variant="lead"
        label={t("body")}
        placeholder={t(`prompt.${kind}`)}
        value={body}
        onChangeText={onBody}
        style={styles.body}
      />
      <BodyCounter body={body} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingBottom: space.sm, marginBottom: space.sm, borderBottomWidth: 1 },
  body: { minHeight: 168, paddingTop: space.sm },
});
