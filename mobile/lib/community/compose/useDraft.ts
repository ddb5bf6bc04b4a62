import { useState } from "react";
import { memberDisk } from "@/lib/storage/disk";

interface KeptDraft<Draft> {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  /** Starts again from blank. */
  discard: () => void;
}

/** What is being written, kept on the phone at every change until it is sent or its text is cleared. */
export function useDraft<Draft extends { body: string }>(slot: string, blank: Draft): KeptDraft<Draft> {
  const key = `draft.${slot}`;
  const [draft, setDraft] = useState<Draft>(() => {
    const saved = memberDisk.getString(key);
    return saved ? (JSON.parse(saved) as Draft) : blank;
  });

  function keep(next: Draft): void {
    setDraft(next);
    if (next.body === "") memberDisk.remove(key);
    else memberDisk.set(key, JSON.stringify(next));
  }

  return { draft, change: (changes) => keep({ ...draft, ...changes }), discard: () => keep(blank) };
}
