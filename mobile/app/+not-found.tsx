export { NotFoundScreen as default } from "@/lib/faults/NotFoundScreen";
