import { listSuggestions } from "@kotsubu/core/api/people";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Section } from "@/lib/components/Section";
import { PersonRow } from "./PersonRow";
import { usePeopleStrings } from "./strings";

export function Suggestions(): ReactNode {
  const t = usePeopleStrings();
  const people = useApi(listSuggestions, {}).data;
  if (!people?.length) return null;
  return (
    <Section title={t("suggestions")}>
      {people.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
    </Section>
  );
}
