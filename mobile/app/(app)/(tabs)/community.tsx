export { CommunityScreen as default } from "@/lib/community/feed/CommunityScreen";
