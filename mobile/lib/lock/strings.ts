import { defineStrings } from "@/lib/i18n/defineStrings";

export const useLockStrings = defineStrings({
  en: {
    setting: "App lock",
    settingHint: "Asks for your face, fingerprint or passcode after a minute away",
    noPasscode: "Set a passcode on this phone first",
    prompt: "Confirm that it is you",
    locked: "Kotsubu is locked",
    unlock: "Unlock",
    signOut: "Sign out and use my password",
  },
  ja: {
    setting: "アプリのロック",
    settingHint: "1分以上離れると、顔・指紋・パスコードで確認します",
    noPasscode: "先に、この端末にパスコードを設定してください",
    prompt: "ご本人か確認します",
    locked: "Kotsubuはロック中です",
    unlock: "ロックを解除",
    signOut: "ログアウトしてパスワードを使う",
  },
});
