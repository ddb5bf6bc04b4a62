export { ApplyScreen as default } from "@/lib/apply/ApplyScreen";
