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

const POSTS_READ_DIRECTLY = 1000;

/**
 * A common word fills its page from the posts just under the cursor. For a rarer one the search goes on through
 * the index, shelf by shelf, until the page is full. `searchValues` are the parameters from number `first`.
 * `+ 0` keeps the planner from walking every post in order instead.
 */
export function searchSql(condition: string, first: number): string {
  const matches = `f.search_text like all($${first + 1}) and ${condition}`;
  const edge = "(select position from edge)";
  return `
    with edge as materialized (
      select min(position) as position from (
        select position from posts where listed and position < $2 order by position desc limit ${POSTS_READ_DIRECTLY}
      ) recent
    )
    (select f.position from posts f where f.position < $2 and f.position >= ${edge} and ${matches}
     order by f.position desc limit $3)
    union all
    select found.position from generate_series(${edge} >> 16, 0, -1) as shelf
    cross join lateral (
      select f.position from posts f
      where search_keys(f.position >> 16, f.search_text) @> search_keys(shelf, $${first})
        and f.position + 0 < ${edge} and ${matches}
      order by f.position + 0 desc limit $3
    ) found
    limit $3`;
}
