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
 * parameters from number `first`. `offset 0` keeps the planner from reading a shelf in any other way.
 */
export function searchSql(condition: string, first: number): string {
  return `
    select found.position
    from generate_series(least($2::bigint, (select max(position) from posts)) >> 14, 0, -1) as shelf
    cross join lateral (
      select f.position from (
        select position, author_id, listed, kind, answered, code, search_text from posts
        where listed and search_keys(position >> 14, search_text) @> search_keys(shelf, $${first})
        order by position + 0 desc offset 0
      ) f
      where f.position < $2 and f.search_text like all($${first + 1}) and ${condition}
      limit $3
    ) found
    limit $3`;
}
