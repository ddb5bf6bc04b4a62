export { LinkScreen as default } from "@/lib/link/LinkScreen";
