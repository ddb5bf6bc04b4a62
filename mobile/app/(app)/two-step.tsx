export { TwoStepScreen as default } from "@/lib/security/TwoStepScreen";
