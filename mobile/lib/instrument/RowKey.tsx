import type { Instrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { Text } from "@/lib/components/Text";
import { useInstrumentStrings } from "./strings";

/** Says what the figures in a list of instruments are, and whether they are practice prices. */
export function RowKey({ of }: { of: readonly Instrument[] | undefined }): ReactNode {
  const t = useInstrumentStrings();
  if (!of?.length) return null;
  return (
    <Text variant="micro" weight="500" tone="quiet">
      {of.some(({ practice }) => practice) ? `${t("practiceNote")} ${t("rowKey")}` : t("rowKey")}
    </Text>
  );
}
