export { InboxScreen as default } from "@/lib/inbox/InboxScreen";
