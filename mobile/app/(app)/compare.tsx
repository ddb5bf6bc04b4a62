export { CompareScreen as default } from "@/lib/compare/CompareScreen";
