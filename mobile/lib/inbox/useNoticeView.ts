import type { Notice } from "@kotsubu/core/api/inbox";
import { useApplicationStatusStrings } from "@/lib/apply/statusStrings";
import type { IconName } from "@/lib/components/Icon";
import { useDates } from "@/lib/i18n/dates";
import { signedPercentText } from "@/lib/i18n/numbers";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { usePlanStrings } from "@/lib/plans/strings";
import { useSecurityStrings } from "@/lib/security/strings";
import { useSessionStrings } from "@/lib/session/strings";
import { useSession } from "@/lib/session/useSession";
import { useInboxStrings } from "./strings";

export interface NoticeView {
  icon: IconName;
  title: string;
  text?: string;
  warns?: boolean;
  /** The screen that shows its subject. */
  path: string;
}

const WARNING = { icon: "alert-triangle", warns: true } as const;

/** Words for each kind of notice. A kind that only a newer server knows gives undefined. */
export function useNoticeView(): (notice: Notice) => NoticeView | undefined {
  const t = useInboxStrings();
  const planWords = usePlanStrings();
  const applicationWords = useApplicationStatusStrings();
  const sessionWords = useSessionStrings();
  const securityWords = useSecurityStrings();
  const errorText = useErrorText();
  const nameOf = useInstrumentName();
  const dates = useDates();
  const yen = usePrivateYen();
  const { user } = useSession();

  return (notice) => {
    switch (notice.kind) {
      case "order_executed": {
        const title = t(`executed.${notice.side}`, { amount: yen(notice.totalYen) });
        return { icon: "check", title, text: nameOf(notice), path: `/order/${notice.orderId}` };
      }
      case "order_rejected": {
        const text = `${nameOf(notice)}\n${errorText(notice.reason)}`;
        return { ...WARNING, title: t(`rejected.${notice.side}`), text, path: `/order/${notice.orderId}` };
      }
      case "run_failed": {
        const text = `${nameOf(notice)}\n${planWords(`reason.${notice.reason}`)}`;
        return { ...WARNING, title: t(notice.kind), text, path: `/plan/${notice.planId}` };
      }
      case "cash_low": {
        const title = t(notice.kind, { day: dates.weekdayAndDay(notice.runsOutOn) });
        return { ...WARNING, title, text: t("cashLowText"), path: "/plans" };
      }
      case "goal_reached":
        return { icon: "flag", title: t(notice.kind), text: notice.name, path: `/plan/${notice.planId}` };
      case "dividend_paid": {
        const title = t(notice.kind, { amount: yen(notice.amountYen) });
        const path = `/history?tab=dividends&dividend=${notice.dividendId}`;
        return { icon: "gift", title, text: nameOf(notice), path };
      }
      case "price_alert": {
        const title = t(notice.kind, { name: nameOf(notice), percent: signedPercentText(notice.pctMove) });
        const icon = notice.pctMove < 0 ? "trending-down" : "trending-up";
        return { icon, title, text: t("priceAlertText"), path: `/instrument/${notice.code}` };
      }
      case "application_approved": {
        const text = t("approvedText", { day: dates.weekdayAndDay(notice.tradesFrom) });
        return { icon: "check-circle", title: applicationWords("approved"), text, path: "/" };
      }
      case "application_rejected": {
        const text = applicationWords(`reason.${notice.reason}`);
        return { ...WARNING, title: applicationWords("rejected"), text, path: "/" };
      }
      case "link_expired":
        return {
          ...WARNING,
          title: sessionWords("relinkTitle"),
          text: sessionWords("relinkText"),
          path: "/link",
        };
      case "new_sign_in": {
        const title = securityWords(notice.kind, {
          name: securityWords(`device.${notice.device ?? "other"}`),
        });
        return { icon: "smartphone", title, text: securityWords("notYou"), path: "/devices" };
      }
      case "password_changed":
      case "two_step_on":
      case "two_step_off":
        return {
          icon: "key",
          title: securityWords(notice.kind),
          text: securityWords("notYourChange"),
          path: "/settings",
        };
      case "replied":
      case "answered":
      case "best_answer": {
        const icon = notice.kind === "best_answer" ? "award" : "message-circle";
        const title = t(notice.kind, { name: notice.name });
        return { icon, title, text: notice.excerpt, path: `/post/${notice.postId}` };
      }
      case "followed":
        return {
          icon: "user-plus",
          title: t(notice.kind, { name: notice.name }),
          path: `/profile/${notice.userId}`,
        };
      case "post_held":
      case "post_hidden":
      case "post_restored":
        return {
          icon: "shield",
          title: t(notice.kind),
          text: notice.excerpt,
          path: `/post/${notice.postId}`,
        };
      case "profile_hidden":
      case "profile_restored":
      case "suspended":
      case "reinstated":
        return { icon: "shield", title: t(notice.kind), path: `/profile/${user?.id}` };
      default:
        notice satisfies never;
        return undefined;
    }
  };
}
