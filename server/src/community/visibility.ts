// Who may see what, as SQL conditions. Every read, count, inbox item and socket message is built from these.
// In each, `$1` is the viewer's ID, or null for a visitor. Arguments are column or table names, never input.

/** A block hides each from the other. A mute works one way, and only on what comes unasked. */
function cutOff(member: string, ownTies: string): string {
  return `${member} in (
    select other_id from ties where user_id = $1::uuid and kind in (${ownTies})
    union all select user_id from ties where other_id = $1::uuid and kind = 'block')`;
}

export function suspended(member: string): string {
  return `exists (select from standings where user_id = ${member} and suspended)`;
}

/** The viewer may open this member's profile and posts. */
export function sees(member: string): string {
  return `(not ${cutOff(member, "'block'")} and not ${suspended(member)})`;
}

/** This member may reach the viewer's feeds, conversations and inbox. */
export function hears(member: string): string {
  return `(not ${cutOff(member, "'block', 'mute'")} and not ${suspended(member)})`;
}

/** The other side of `hears`: members whom a socket message about the authors in `$1` must not reach. */
export const OUT_OF_EARSHOT_SQL = `
  select user_id from ties where other_id = any($1::uuid[]) and kind = any($2)
  union select other_id from ties where user_id = any($1::uuid[]) and kind = 'block'`;

function published(post: string): string {
  return `${post}.status = 'visible' and not ${post}.private`;
}

function own(post: string): string {
  return `(${post}.author_id = $1::uuid and ${post}.status <> 'deleted')`;
}

/** In a feed or a search. `listed` is a column, so that indexes can hold just these posts. */
export function inFeeds(post: string): string {
  return `${post}.listed and ${hears(`${post}.author_id`)}`;
}

/** On its author's profile, or opened by its ID. Authors also see their private, held and hidden posts. */
export function readable(post: string): string {
  return `(${own(post)} or (${published(post)} and ${sees(`${post}.author_id`)}))`;
}

/** As `readable`; a reply also goes when its post does. */
export function reachable(post: string): string {
  return `(${readable(post)} and (${post}.parent_id is null or exists (
    select from posts opening where opening.id = ${post}.parent_id and ${readable("opening")})))`;
}

/** Among the replies that are counted for the viewer. */
export function audible(reply: string): string {
  return `(${published(reply)} and ${hears(`${reply}.author_id`)})`;
}

/** Among the replies that are listed for the viewer. */
export function inConversation(reply: string): string {
  return `(${own(reply)} or ${audible(reply)})`;
}

/** Anyone at all may see it, and the post that it belongs to. This one takes no viewer. */
export function inPublic(post: string): string {
  return `(${published(post)} and not ${suspended(`${post}.author_id`)} and (${post}.parent_id is null or exists (
    select from posts opening where opening.id = ${post}.parent_id
      and ${published("opening")} and not ${suspended("opening.author_id")})))`;
}

/** A name or bio, or null where the profile is hidden from the viewer. */
export function profileText(user: string, column: "display_name" | "bio"): string {
  return `case when ${user}.id = $1::uuid or not exists (
    select from standings where user_id = ${user}.id and profile_hidden) then ${user}.${column} end`;
}

/** The viewer may open this row of `users`. */
export function hasProfile(user: string): string {
  return `(${user}.deleted_at is null and (${user}.id = $1::uuid or ${sees(`${user}.id`)}))`;
}
