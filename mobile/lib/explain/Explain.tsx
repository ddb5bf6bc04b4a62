import { memo, type ReactNode, useState } from "react";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { IconButton } from "@/lib/components/IconButton";
import { Sheet } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import type { Figures, Jargon } from "./figures";
import { Picture } from "./Picture";
import { useExplainStrings } from "./strings";
import { useExample } from "./useExample";

interface ExplainProps<Term extends Jargon> {
  term: Term;
  figures?: Figures[Term];
}

/** The info button beside a piece of jargon, and the sheet that it opens. */
function InfoButton<Term extends Jargon>({ term, figures }: ExplainProps<Term>): ReactNode {
  const t = useExplainStrings();
  const [open, setOpen] = useState(false);
  const title = t(`${term}.title`);
  return (
    <>
      <IconButton
        icon="info"
        iconSize={16}
        tone="quiet"
        label={t("about", { title })}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Lesson term={term} figures={figures} />
        <Button kind="outline" label={t("understood")} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

// It often sits beside a keypad, which renders at every press.
export const Explain = memo(InfoButton) as typeof InfoButton;

function Lesson<Term extends Jargon>({ term, figures }: ExplainProps<Term>): ReactNode {
  const t = useExplainStrings();
  const example = useExample(term, figures);
  return (
    <>
      <Picture term={term} />
      <Text tone="second">{t(`${term}.text`)}</Text>
      {example ? (
        <Card>
          <Text variant="caption" tone="quiet">
            {t("example")}
          </Text>
          <Text variant="label">{example}</Text>
        </Card>
      ) : null}
    </>
  );
}
