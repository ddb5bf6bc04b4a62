import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FollowsScreen } from "@/lib/community/people/PeopleScreens";

export default function FollowsRoute(): ReactNode {
  const { userId, list } = useLocalSearchParams<{ userId: string; list?: string }>();
  return <FollowsScreen userId={userId} list={list === "following" ? list : "followers"} />;
}
