export { AlertSettingsScreen as default } from "@/lib/alerts/AlertSettingsScreen";
