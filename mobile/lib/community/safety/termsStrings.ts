import { defineStrings } from "@/lib/i18n/defineStrings";

export const useTermsStrings = defineStrings({
  en: {
    title: "Community terms",
    consentTitle: "Before your first post",
    consentText:
      "Anyone can read what you post. Moderators hide posts and suspend members who break these terms.",
    agree: "Agree and post",
    "advice.title": "Nothing here is advice",
    "advice.text": "Share your own experience. Each of us decides for ourselves, and can lose money.",
    "outside.title": "Keep the talk here",
    "outside.text": "No invitations to LINE, other chats or seminars, and no contact details.",
    "promises.title": "No promises or rumours",
    "promises.text": "Never promise a profit, spread rumours, or try to move a price.",
    "respect.title": "Be kind to beginners",
    "respect.text": "No abuse, advertising or personal details, whether yours or another's.",
    "moderation.title": "Reports and review",
    "moderation.text":
      "A post or profile that three members report is hidden until a moderator reviews it. A post that reads as an invitation or a promise of profit waits for review. The author is told, but never who reported. A suspension does not affect your investing.",
    "privacy.title": "What others see",
    "privacy.text":
      "Your display name, bio, posts and follows are public. Your legal name, login ID and balances never are. A card shows amounts only if you choose. Reported text is kept for moderators, even after you delete it.",
    "help.title": "If someone approaches you",
    "help.text":
      "Our staff never invite you to a chat or ask you to send money. Do not reply or pay; report the post. If you have paid, call your bank, then the police advice line on #9110 or the consumer hotline on 188.",
    contact: "Contact the operator",
    contactText: "To appeal a decision or ask for something to be removed:",
    noContact: "The operator has not given a contact address. Use Report to reach a moderator.",
  },
  ja: {
    title: "コミュニティ規約",
    consentTitle: "はじめて投稿する前に",
    consentText: "投稿は誰でも読めます。規約に反する場合は、投稿の非表示や利用停止を行います。",
    agree: "同意して投稿する",
    "advice.title": "投資助言ではありません",
    "advice.text": "ご自身の体験を書いてください。判断は各自で行うもので、損をすることもあります。",
    "outside.title": "やり取りはこの場所で",
    "outside.text": "LINEなど外部のチャットやセミナーへの勧誘、連絡先の掲載はできません。",
    "promises.title": "利益の約束やうわさは禁止",
    "promises.text": "利益を約束する、うわさを流す、価格を動かそうとする投稿はできません。",
    "respect.title": "はじめての方にやさしく",
    "respect.text": "中傷、宣伝、ご自身やほかの方の個人情報は書かないでください。",
    "moderation.title": "報告と確認",
    "moderation.text":
      "3人から報告された投稿やプロフィールは、モデレーターが確認するまで非表示になります。勧誘や利益の約束と読める投稿は、確認のあとに公開されます。投稿者にはお知らせしますが、誰が報告したかは伝えません。利用停止になっても、お取引には影響しません。",
    "privacy.title": "公開される情報",
    "privacy.text":
      "表示名、自己紹介、投稿、フォローは公開されます。氏名、ログインID、残高は公開されません。添付の金額は、ご自身で選んだときだけ表示されます。報告された文章は、削除後も確認のために保管します。",
    "help.title": "誘いを受けたら",
    "help.text":
      "運営がチャットに招待したり、送金をお願いしたりすることはありません。返信や送金はせず、報告してください。送金してしまったときは、銀行に連絡のうえ、警察相談専用電話（#9110）か消費者ホットライン（188）にご相談ください。",
    contact: "運営への連絡",
    contactText: "判断への異議や削除のご依頼は、こちらへお願いします。",
    noContact: "運営の連絡先は登録されていません。「報告する」からモデレーターに連絡できます。",
  },
});
