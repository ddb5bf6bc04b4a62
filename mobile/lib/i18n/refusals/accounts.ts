import type { ACCOUNT_REFUSALS } from "@kotsubu/core/refusals/accounts";

export const ACCOUNT_JA: Record<keyof typeof ACCOUNT_REFUSALS, string> = {
  wrong_credentials: "ログインIDまたはパスワードが違います",
  wrong_password: "パスワードが違います",
  too_many_guesses: "試行回数が上限に達しました。{{minutes}}分後にもう一度お試しください",
  login_id_invalid: "ログインIDを254文字以内で入力してください",
  login_id_taken: "このログインIDは使われています。別のIDにするか、ログインしてください",
  password_too_short: "パスワードは8文字以上にしてください",
  password_too_long: "パスワードは128文字以内にしてください",
  password_guessable: "推測されやすいパスワードです。別のものにしてください",
  no_password: "この練習用メンバーにはパスワードがありません",
  display_name_invalid: "名前を1〜20文字で入力してください",
  bio_too_long: "自己紹介は160文字以内にしてください",
  link_required: "先に口座を開設するか、連携してください",
  link_expired: "口座を再連携してください",
  account_taken: "この証券口座は、ほかのメンバーに連携されています",
  already_linked: "すでに口座を連携しています。先に連携を解除してください",
};
