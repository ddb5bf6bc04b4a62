export { DevicesScreen as default } from "@/lib/security/DevicesScreen";
