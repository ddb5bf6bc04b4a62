export { PostSearchScreen as default } from "@/lib/community/feed/PostSearchScreen";
