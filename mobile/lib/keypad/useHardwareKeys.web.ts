import { readAmount } from "@kotsubu/core/text/amount";
import { useEffect, useEffectEvent, useRef } from "react";
import { showToast } from "@/lib/components/Toast";
import { DIGIT_KEYS, type HardwareKeys, LARGEST_ENTRY } from "./digits";
import { useKeypadStrings } from "./strings";

/** Screens lower in the stack stay mounted, and a sheet or a text field has first claim on the keys. */
function isListening(pad: HTMLElement | null, { target }: Event): boolean {
  if (!pad?.offsetParent) return false;
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return false;
  return [...document.querySelectorAll("[aria-modal=true]")].at(-1)?.contains(pad) ?? true;
}

export function useHardwareKeys({ pad, value, onKey, onPaste }: HardwareKeys): void {
  const t = useKeypadStrings();
  // Digits after a decimal point are dropped, so that 100.5 can never become 1,005.
  const pointTypedAfter = useRef<number | null>(null);

  const keyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.isComposing) return;
    if (!isListening(pad.current as HTMLElement | null, event)) return;
    const typed = event.key.normalize("NFKC");
    const digit = DIGIT_KEYS.find((key) => key === typed);
    if (typed === "." || typed === "-" || (digit && pointTypedAfter.current === value)) {
      if (typed === ".") pointTypedAfter.current = value;
      showToast(t("wholeOnly"));
    } else if (digit || typed === "Backspace" || typed === "Delete") {
      pointTypedAfter.current = null;
      onKey(digit ?? (typed === "Delete" ? "clear" : "delete"));
    }
  });

  const paste = useEffectEvent((event: ClipboardEvent) => {
    if (!isListening(pad.current as HTMLElement | null, event)) return;
    const pasted = readAmount(event.clipboardData?.getData("text") ?? "");
    if (pasted !== null && Number.isInteger(pasted) && pasted >= 0 && pasted <= LARGEST_ENTRY)
      onPaste(pasted);
    else showToast(t("notPasted"));
  });

  useEffect(() => {
    const listening = new AbortController();
    // Text inputs and pressables stop keys from bubbling, so these listen on the way down.
    const options = { signal: listening.signal, capture: true };
    document.addEventListener("keydown", (event) => keyDown(event), options);
    document.addEventListener("paste", (event) => paste(event), options);
    return () => listening.abort();
  }, []);
}
