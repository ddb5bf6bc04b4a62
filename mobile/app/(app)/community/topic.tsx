import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TopicScreen } from "@/lib/community/feed/TopicScreen";

export default function TopicRoute(): ReactNode {
  return <TopicScreen code={useLocalSearchParams<{ code: string }>().code} />;
}
