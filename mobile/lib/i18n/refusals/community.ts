import type { COMMUNITY_REFUSALS } from "@kotsubu/core/refusals/community";

export const COMMUNITY_JA: Record<keyof typeof COMMUNITY_REFUSALS, string> = {
  post_empty: "本文を入力してください",
  post_too_long: "本文は1,000文字までです",
  private_memo_only: "非公開にできるのはメモだけです",
  tag_unknown: "このコードの銘柄はありません",
  tag_mismatch: "タグは、添付したものと同じ銘柄にしてください",
  one_attachment: "添付できるのは、取引・つみたて・値動きのどれか1つです",
  trade_not_made: "取り消された注文や成立しなかった注文は添付できません",
  move_unknown: "この期間の価格がある銘柄をタグに選んでください",
  replies_closed: "この投稿には返信できません",
  best_answer_invalid: "ご自身の質問への、ほかの方の回答を選んでください",
  search_too_short: "2文字以上か、漢字1文字を入力してください",
  not_yourself: "ご自身に対しては行えません",
  following_full: "フォローできるのは2,000人までです",
  report_own: "ご自身の投稿やプロフィールは報告できません",
  report_reason_missing: "理由を選んでください",
  report_too_long: "報告の内容は500文字までです",
  profile_unsafe: "名前や自己紹介に、連絡先・勧誘・利益の約束は書けません",
  suspended: "コミュニティの利用が停止されています。お取引には影響しません",
  unknown_member: "このIDのメンバーはいません",
  edited_since_review: "投稿者が編集しました。もう一度内容をご確認ください",
};
