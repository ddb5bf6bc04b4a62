export { ResetPasswordScreen as default } from "@/lib/session/ResetPasswordScreen";
