export { TermsScreen as default } from "@/lib/community/safety/Terms";
