export { SettingsScreen as default } from "@/lib/settings/SettingsScreen";
