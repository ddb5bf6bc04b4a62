import type { PostKind } from "@kotsubu/core/community/rules";

/** Invented for the demo, and marked as samples wherever they appear. */
export const SAMPLE_PEOPLE = {
  mugi: { displayName: "むぎ", bio: "毎日100円のつみたて3年目。わからないことは調べてから書きます。" },
  haru: { displayName: "はる", bio: "社会人1年目。先月はじめました。" },
  tetsu: { displayName: "てつ", bio: "1株ずつ買って、理由をメモしています。" },
  nao: { displayName: "なお", bio: "子ども2人。家計簿のついでに月1回だけ見ます。" },
  robin: { displayName: "Robin", bio: "In Osaka for six years, and learning NISA one word at a time." },
  sam: { displayName: "Sam", bio: "Small sums, long horizon." },
  lure: { displayName: "相場の先生", bio: "モデレーター画面のためのサンプルです。" },
};
export type SamplePerson = keyof typeof SAMPLE_PEOPLE;

export interface SampleConversation {
  by: SamplePerson | "saver";
  hoursAgo: number;
  kind: PostKind;
  body: string;
  about?: "fund" | "share" | "fund's move" | "share's move" | "saver's plan";
  replies?: { by: SamplePerson | "saver"; body: string; best?: true }[];
  likedBy?: SamplePerson[];
  reportedBy?: SamplePerson[];
}

/** Oldest first. None of them recommends anything. */
export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    by: "haru",
    hoursAgo: 170,
    kind: "question",
    body: "100円で投資信託を注文したのに、まだ資産に出てきません。失敗したのでしょうか。",
    replies: [
      {
        by: "mugi",
        body: "投資信託は、注文した時点ではまだ値段が決まっていません。海外に投資するものだと翌営業日の夜に決まることが多いです。注文の画面に予定の日付が出ていますよ。",
        best: true,
      },
      { by: "haru", body: "日付、出ていました。待てばいいだけだったんですね。ありがとうございます。" },
    ],
    likedBy: ["nao", "robin"],
  },
  {
    by: "robin",
    hoursAgo: 140,
    kind: "question",
    body: "The fund's price says tens of thousands of yen. How can I buy it with ¥100?",
    about: "fund",
    replies: [
      {
        by: "sam",
        body: "That price is for 10,000 units. ¥100 buys you a few dozen of them, and they rise and fall by the same percentage.",
        best: true,
      },
    ],
    likedBy: ["haru", "sam", "mugi"],
  },
  {
    by: "nao",
    hoursAgo: 120,
    kind: "opinion",
    body: "SNSで「必ず儲かる」と言われてチャットグループに誘われました。有名人の写真を使った広告でしたが、よくある詐欺の手口だそうです。みなさんも気をつけて。",
    replies: [
      { by: "tetsu", body: "家族にも同じものが来ました。迷ったら警察相談専用電話の #9110 で相談できます。" },
    ],
    likedBy: ["mugi", "haru", "tetsu", "robin", "sam"],
  },
  {
    by: "tetsu",
    hoursAgo: 96,
    kind: "memo",
    body: "自分用のメモ。毎日使っている会社なので値動きを追ってみる。上がっても下がっても、理由を1行で書けるようになるのが目標。",
    about: "share's move",
    likedBy: ["haru"],
  },
  {
    by: "lure",
    hoursAgo: 80,
    kind: "opinion",
    body: "必ず儲かる銘柄をお教えします。興味のある方はLINEグループへ。",
  },
  {
    by: "haru",
    hoursAgo: 70,
    kind: "question",
    body: "はじめてマイナスになりました。たった12円なのに気になって何度も開いてしまいます。みなさんはどうしていますか。",
    replies: [
      { by: "nao", body: "私は見る日を給料日だけに決めました。それでだいぶ楽になりました。" },
      {
        by: "mugi",
        body: "最初の年は半分くらいの期間がマイナスでした。なくなっても困らない金額にしておくと眠れます。",
      },
    ],
    likedBy: ["mugi", "nao", "sam"],
  },
  {
    by: "lure",
    hoursAgo: 60,
    kind: "opinion",
    body: "100円なんて意味がない。そんなこともわからない人は投資をやめたほうがいい。",
    reportedBy: ["mugi", "nao", "tetsu"],
  },
  {
    by: "sam",
    hoursAgo: 45,
    kind: "opinion",
    body: "The most useful thing I did was look up the worst fall on a fund's page and ask myself how I would feel. No fund guarantees a profit, so I picked an amount I could watch shrink.",
    likedBy: ["robin", "mugi"],
  },
  {
    by: "mugi",
    hoursAgo: 27,
    kind: "memo",
    body: "この3か月の記録。途中で下がった週もあったけれど、設定はそのまま。来年の自分が読み返す用。",
    about: "fund's move",
    likedBy: ["haru", "nao"],
  },
  {
    by: "robin",
    hoursAgo: 20,
    kind: "question",
    body: "If I sell something in NISA, do I get the allowance back?",
    replies: [
      {
        by: "saver",
        body: "Not this year's. What you paid for it goes back into your lifetime limit from next year.",
        best: true,
      },
    ],
    likedBy: ["haru"],
  },
  {
    by: "saver",
    hoursAgo: 8,
    kind: "memo",
    body: "つみたてを続けて気づいたこと。増えた日より、見なかった日のほうが多い。",
    about: "saver's plan",
    replies: [{ by: "haru", body: "続いているのがすごいです。私もまず1年を目標にします。" }],
    likedBy: ["mugi", "haru", "tetsu"],
  },
  {
    by: "nao",
    hoursAgo: 3,
    kind: "question",
    body: "1株だけでも配当は受け取れますか。いつまでに持っていればいいのかも知りたいです。",
    about: "share",
  },
];
