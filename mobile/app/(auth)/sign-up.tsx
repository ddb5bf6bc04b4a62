export { SignUpScreen as default } from "@/lib/session/SignUpScreen";
