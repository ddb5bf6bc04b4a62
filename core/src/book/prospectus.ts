import type { Terms } from "../market/listing";
import { Refusal } from "../refusal";
import type { Book } from "./book";

export function hasAcknowledged({ account }: Book, terms: Terms): boolean {
  return terms.class !== "fund" || account.prospectuses?.[terms.code] === terms.prospectusVersion;
}

/** A fund's prospectus is acknowledged once per version. */
export function acknowledgeProspectus(book: Book, terms: Terms, accepted: boolean | undefined): void {
  if (hasAcknowledged(book, terms)) return;
  if (!accepted) throw new Refusal("prospectus_required");
  book.account.prospectuses = { ...book.account.prospectuses, [terms.code]: terms.prospectusVersion };
}
