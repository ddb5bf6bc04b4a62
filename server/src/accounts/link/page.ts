import type { ConsentStatus, Look } from "@kotsubu/core/api/link";
import type { FastifyReply } from "fastify";

const COLOURS = {
  light: "--page:#fff;--main:#0e0f0c;--quiet:#666;--line:#e5e5e5;--edge:#8f8f8f",
  dark: "--page:#000;--main:#eaecef;--quiet:#848e9c;--line:#1f1f1f;--edge:#666d78",
};

const STYLE = `
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--main);font:500 .9375rem/1.55 system-ui,sans-serif;overflow-wrap:anywhere}
main{display:flex;flex-direction:column;gap:12px;min-height:100vh;max-width:560px;margin:auto;padding:12px 20px}
h1{font-size:1.5rem;line-height:1.3;word-break:auto-phrase}
p{color:var(--quiet)}
ul{padding:0;list-style:none}
li{padding:14px 0;border-bottom:1px solid var(--line);font-weight:600}
form{display:grid;gap:8px;margin-top:auto;padding-top:12px}
button{min-height:52px;border:1px solid var(--edge);border-radius:18px;background:none;color:inherit;font:600 1.0625rem system-ui,sans-serif}
button:first-child{border:0;background:#00c805;color:#0e0f0c}
button:active{transform:scale(.96)}`;

const OUTCOMES = {
  en: {
    linked: ["Account linked", "You can go back to Kotsubu."],
    failed: ["The account was not linked", "Go back to Kotsubu to start again."],
    waiting: ["No answer yet", "Answer the firm's consent page first."],
  },
  ja: {
    linked: ["口座を連携しました", "Kotsubuに戻ってください。"],
    failed: ["口座は連携されませんでした", "Kotsubuに戻って、もう一度お試しください。"],
    waiting: ["同意がまだ済んでいません", "先に証券会社の同意画面で回答してください。"],
  },
} as const;

/** A page in the app's style, for its WebView. Both arguments are markup: never pass what a user typed. */
export function renderPage(
  reply: FastifyReply,
  { language, theme }: Look,
  title: string,
  body: string,
): string {
  reply.type("text/html; charset=utf-8");
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><title>${title}</title>
<style>:root{color-scheme:${theme};${COLOURS[theme]}}${STYLE}</style>
<main aria-label="${title}"><h1>${title}</h1>${body}</main></html>`;
}

export function renderOutcome(reply: FastifyReply, look: Look, status: ConsentStatus): string {
  const [title, text] = OUTCOMES[look.language][status];
  return renderPage(reply, look, title, `<p>${text}</p>`);
}
