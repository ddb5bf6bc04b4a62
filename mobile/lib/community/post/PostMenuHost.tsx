import { deletePost, type Post } from "@kotsubu/core/api/community";
import { router } from "expo-router";
import { createContext, type ReactNode, useCallback, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { showToast } from "@/lib/components/Toast";
import { useSession } from "@/lib/session/useSession";
import { replaceCachedPost } from "../live/postCache";
import { MenuSheet } from "../safety/MenuSheet";
import { SafetyMenu } from "../safety/SafetyMenu";
import { usePostStrings } from "./strings";

export const OpenPostMenu = createContext<(post: Post) => void>(() => {});

interface PostMenuHostProps {
  children: ReactNode;
  /** The member has deleted this post, or blocked its author. */
  onRemoved?: (post: Post) => void;
}

/** One set of sheets for all the rows inside it, since a row may scroll away or be recycled while one is open. */
export function PostMenuHost({ children, onRemoved }: PostMenuHostProps): ReactNode {
  const myId = useSession().user?.id;
  const [menu, setMenu] = useState<{ post: Post; open: boolean }>();
  const openMenu = useCallback((post: Post) => setMenu({ post, open: true }), []);
  const sheet = menu && {
    open: menu.open,
    onClose: () => setMenu({ ...menu, open: false }),
    onRemoved: () => onRemoved?.(menu.post),
  };
  return (
    <OpenPostMenu value={openMenu}>
      {children}
      {sheet &&
        (menu.post.authorId === myId ? (
          <OwnPostMenu {...sheet} id={menu.post.id} />
        ) : (
          <SafetyMenu {...sheet} key={menu.post.id} person={menu.post.author} postId={menu.post.id} />
        ))}
    </OpenPostMenu>
  );
}

function OwnPostMenu({
  id,
  onRemoved,
  ...sheet
}: {
  id: string;
  open: boolean;
  onClose: () => void;
  onRemoved: () => void;
}): ReactNode {
  const t = usePostStrings();
  const [confirming, setConfirming] = useState(false);
  const removal = useApiMutation(deletePost, {
    onSuccess: () => {
      replaceCachedPost(id, null);
      setConfirming(false);
      showToast(t("deleted"));
    },
  });
  return (
    <>
      <MenuSheet
        {...sheet}
        title={t("options")}
        items={[
          { icon: "edit-3", title: t("edit"), act: () => router.push(`/compose?editId=${id}`) },
          { icon: "trash-2", title: t("delete"), tone: "danger", act: () => setConfirming(true) },
        ]}
      />
      <ConfirmDialog
        open={confirming}
        onClose={() => setConfirming(false)}
        onClosed={() => {
          if (removal.isSuccess) onRemoved();
          removal.reset();
        }}
        title={t("deleteTitle")}
        message={t("deleteText")}
        confirmLabel={t("delete")}
        destructive
        needsServer
        busy={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate({ params: { id } })}
      />
    </>
  );
}
