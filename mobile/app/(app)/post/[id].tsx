import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ThreadScreen } from "@/lib/community/thread/ThreadScreen";

export default function PostRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}
