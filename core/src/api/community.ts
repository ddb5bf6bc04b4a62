export type CommunityMessage = { type: "post.hidden"; id: string };
