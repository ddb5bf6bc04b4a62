import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InstrumentScreen } from "@/lib/instrument/InstrumentScreen";

export default function InstrumentRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <InstrumentScreen key={code} code={code} />;
}
