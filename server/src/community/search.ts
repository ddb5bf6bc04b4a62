import { foldedWordsOf, searchWordsOf } from "@kotsubu/core/community/search";
import { Refusal } from "@kotsubu/core/refusal";
import type { Context } from "../context";

/** A post is also found by the code and name of its tag. */
export function searchTextOf({ market }: Context, body: string, code: string | null): string {
  const tag = code === null ? undefined : market.instruments.get(code);
  return foldedWordsOf(tag ? `${body} ${tag.code} ${tag.name} ${tag.nameEn ?? ""}` : body).join(" ");
}

export function searchValues(typed: string): [string, string[]] {
  const words = searchWordsOf(typed);
  if (!words) throw new Refusal("search_too_short");
  return [words.join(" "), words.map((word) => `%${word}%`)];
}

/**
 * Goes through the index shelf by shelf from the cursor, and stops at a full page. `searchValues` are the
 * parameters from number `first`. `+ 0` keeps the planner from walking every post in order instead.
 */
export function searchSql(condition: string, first: number): string {
  return `
    select found.position
    from generate_series(least($2::bigint, (select max(position) from posts)) >> 13, 0, -1) as shelf
    cross join lateral (
      select f.position from posts f
      where search_keys(f.position >> 13, f.search_text) @> search_keys(shelf, $${first})
        and f.search_text like all($${first + 1}) and f.position + 0 < $2 and ${condition}
      order by f.position + 0 desc limit $3
    ) found
    limit $3`;
}
