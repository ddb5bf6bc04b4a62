import type { ReactNode } from "react";
import { BarredScreen } from "@/lib/community/people/PeopleScreens";
import { usePeopleStrings } from "@/lib/community/people/strings";
import { Gate } from "@/lib/session/Gate";

export default function BlockedRoute(): ReactNode {
  return (
    <Gate need="member" screen={{ title: usePeopleStrings()("barredTitle") }}>
      <BarredScreen />
    </Gate>
  );
}
