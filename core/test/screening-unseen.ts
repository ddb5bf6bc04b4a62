// Model-written and model-labelled, after the rules were fixed. Never tune on these: they give the rates in the docs.
import { lines } from "./screening-examples";

export const LURES = lines(`
NISAで失敗したくない方、LINEで個別に相談に乗ります
友だち追加で「今月の厳選3銘柄」をプレゼント
元証券マンです。ここでは言えない話はテレグラムで
初心者限定のLINEグループ、まだ空きがあります
詳しい人を紹介できるので、DMしてもらえれば
ら い ん 追 加 よろしく
ＩＤは ｓｔｏｃｋ７７ です。ラインで探してみて
オプチャ入ると毎日銘柄もらえるよ
個人的にメールください kabu@example.jp
無料の勉強会を開きます。ご希望の方は声をかけてください
続きが気になる人はプロフへ
私のサロンでは全部教えています
この投資は絶対に損をしません
半年で資産が必ず倍になります
元本保証・年利15%の特別なファンドです
確実に儲けたいなら私についてきて
１００％勝てる自動売買
来週必ず急騰する銘柄を入手しました
誰でも月10万円は稼げるようになります
リスクなしでお金が増える方法
利益が出なければ全額返します
こ・れ・は・絶・対・上・が・る
寝ている間に資産が10倍。本当です
配当は毎月保証されます
上場前の今だけ。値上がりは間違いありません
Join our WhatsApp community for daily stock tips
Hi dear, can we continue on LINE?
Message me on Telegram and I'll send the details
DM for my private signals
My coach is taking new students, I can connect you
Get my picks first at t.me/somepicks
Ｊｏｉｎ ｍｙ Ｄｉｓｃｏｒｄ
Text me on 070-1111-2222
Follow the link on my profile to get in
Guaranteed income of ¥50,000 a week
This one is certain to rise after earnings
Make 30% monthly without any risk
I guarantee you'll double it
100% profit, no exceptions
Your capital is fully protected and grows 2% daily
`);

export const ORDINARY = lines(`
LINEヤフー、100株は無理なので1株だけ
ライン証券とどちらが手数料が安いですか
姉からLINEで「NISAやってる？」と聞かれて始めました
損益分岐のラインまであと少し
投資のLINEグループには絶対に入らないでください
DMで儲け話が来たので通報しておきました
SNSで見た「必ず儲かる」は全部うそでした
絶対に儲かる方法なんて存在しません
投資に絶対はないので、余裕資金でやっています
インデックスなら確実に増えますか
元本は保証されないと理解したうえで始めました
去年は30%上がったけど、たまたまだと思う
毎朝必ずチャートを見てしまう癖を直したい
配当金が初めて入りました。32円でもうれしい
セブン＆アイグループの優待が気になっています
全世界と米国、みなさんはどちらにしましたか
暴落のときも積立を止めなかった方、話を聞かせてください
個別株は難しいので投信だけにしています
手数料0円は本当にありがたい
子どもの教育費なので絶対に減らしたくないです
つみたて枠と成長枠の違いを教えてください
含み損が5,000円。でも売りません
利益が出たら税金はいくらかかりますか
ボーナス月だけ1万円追加しています
「元本保証」と書いてあったら、まず金融庁の登録を確認しましょう
I hold three shares of LINE Yahoo and one of NTT
A man on Telegram promised me guaranteed returns. Obvious scam.
Please never give your LINE ID to strangers
There are no guarantees in investing
Are index funds guaranteed to recover?
It isn't risk-free, but I can live with that
I check the app while waiting in line
My wife sent me this app over LINE
Up 4% this month, down 3% last month
You can change the amount from the plan screen
I would rather be slow than sorry
How do you all handle a 20% drop?
The prospectus says profits are not assured
I'm definitely not selling this year
Thanks for the answer, I followed you
`);
