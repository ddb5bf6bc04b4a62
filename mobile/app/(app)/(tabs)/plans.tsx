export { PlansScreen as default } from "@/lib/plans/PlansScreen";
