import { editPost, getPost, type Post, type PostEdit } from "@kotsubu/core/api/community";
import { postBodyRefusal } from "@kotsubu/core/community/rules";
import { type ReactNode, useEffect, useState } from "react";
import { useApi, useApiMutation } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { goBack } from "@/lib/components/goBack";
import { LeaveGuard } from "@/lib/components/LeaveGuard";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { replaceCachedPost } from "../live/postCache";
import { PostSubject } from "../post/PostSubject";
import { PostFields } from "./PostFields";
import { useComposeStrings } from "./strings";
import { AmountsSwitch, SubjectEditor } from "./SubjectEditor";

export function EditPostScreen({ id }: { id: string }): ReactNode {
  const t = useComposeStrings();
  const post = useApi(getPost, { params: { id } });
  if (post.data) return <Editor post={post.data} />;
  return (
    <Screen title={t("editTitle")} back="close">
      <Loaded query={post}>{() => null}</Loaded>
    </Screen>
  );
}

function Editor({ post }: { post: Post }): ReactNode {
  const t = useComposeStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const [edit, setEdit] = useState<PostEdit>({});
  const change = (changes: PostEdit): void => setEdit({ ...edit, ...changes });
  const { attachment } = post;
  const isRecord = attachment !== null && attachment.type !== "move";
  const original = {
    kind: post.kind,
    body: post.body,
    code: post.code,
    showAmounts: isRecord && attachment.amounts !== null,
  };
  const current = { ...original, ...edit };
  const isChanged = Object.entries(original).some(
    ([field, value]) => current[field as keyof PostEdit] !== value,
  );

  const save = useApiMutation(editPost, {
    onSuccess(saved) {
      replaceCachedPost(saved.id, saved);
      showToast(t(saved.status === "held" ? "held" : "saved"));
    },
  });
  useEffect(() => {
    if (save.isSuccess) goBack();
  }, [save.isSuccess]);

  const footer = (
    <>
      {save.error && <Banner kind="warning" text={errorText(save.error)} />}
      <Button
        label={common("save")}
        needsServer
        busy={save.isPending}
        disabled={!isChanged || postBodyRefusal(current.body) !== null}
        onPress={() => save.mutate({ params: { id: post.id }, body: edit })}
      />
    </>
  );
  return (
    <Screen title={t("editTitle")} back="close" footer={footer}>
      <LeaveGuard active={isChanged && !save.isSuccess} />
      <PostFields
        {...current}
        onKind={post.private ? undefined : (kind) => change({ kind })}
        onBody={(body) => change({ body })}
      />
      {attachment ? (
        <PostSubject instrument={post.instrument} attachment={attachment} />
      ) : (
        post.parentId === null && (
          <SubjectEditor tagOnly subject={current} onChange={({ code }) => change({ code })} />
        )
      )}
      {isRecord && <AmountsSwitch value={current.showAmounts} onChange={change} />}
    </Screen>
  );
}
