import { getInstrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { Loaded } from "@/lib/components/Loaded";
import { Sheet, type SheetProps } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { useCommonStrings } from "@/lib/i18n/strings";
import { FundFees } from "./FundFees";
import { useFundStrings } from "./fundStrings";
import { useInstrumentStrings } from "./strings";
import { useEitherText } from "./useEitherText";
import { useInstrumentName } from "./useInstrumentName";

/** A fund's prospectus. To open it over another sheet, render it inside that sheet. */
export function ProspectusSheet({
  code,
  ...sheet
}: { code: string } & Pick<SheetProps, "open" | "onClose" | "onClosed">): ReactNode {
  const t = useFundStrings();
  const common = useCommonStrings();
  return (
    <Sheet {...sheet} title={t("prospectus")}>
      <Prospectus code={code} />
      <Button kind="outline" label={common("close")} onPress={sheet.onClose} />
    </Sheet>
  );
}

function Prospectus({ code }: { code: string }): ReactNode {
  const t = useFundStrings();
  const words = useInstrumentStrings();
  const nameOf = useInstrumentName();
  const either = useEitherText();
  const detail = useApi(getInstrument, { params: { code } });
  return (
    <Loaded query={detail} secondary>
      {({ fund, ...instrument }) =>
        fund && (
          <>
            <Text variant="label">{`${nameOf(instrument)} · ${t("version", { version: fund.prospectus.version })}`}</Text>
            <Text tone="second" selectable>
              {either(fund.prospectus.text, fund.prospectus.textEn) ?? t("noText")}
            </Text>
            <FundFees fund={fund} />
            <Text variant="caption" tone="quiet">
              {words("riskLine")}
            </Text>
          </>
        )
      }
    </Loaded>
  );
}
