export { DiscoverScreen as default } from "@/lib/discover/DiscoverScreen";
