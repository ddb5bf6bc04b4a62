export { SignInScreen as default } from "@/lib/session/SignInScreen";
