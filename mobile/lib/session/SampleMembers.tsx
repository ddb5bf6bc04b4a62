import { listSampleMembers } from "@kotsubu/core/api/demo";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { useSessionStrings } from "./strings";

const ICONS = { saver: "repeat", beginner: "sunrise", moderator: "shield" } as const;

/** In the demo, signs in with one tap. */
export function SampleMembers({
  onPick,
}: {
  onPick: (credentials: { loginId: string; password: string }) => void;
}): ReactNode {
  const t = useSessionStrings();
  const { demo } = useService();
  const { data: samples } = useApi(listSampleMembers, {}, { enabled: demo, saved: false });
  if (!demo || !samples) return null;
  return (
    <Section title={t("samples")}>
      {samples.map((sample) => (
        <ListRow
          key={sample.loginId}
          icon={ICONS[sample.kind]}
          title={t(`sample.${sample.kind}`)}
          subtitle={t(`sample.${sample.kind}Hint`)}
          onPress={() => onPick(sample)}
        />
      ))}
    </Section>
  );
}
