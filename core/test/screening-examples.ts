// Model-written and model-labelled. The rules were tuned on these.
export const lines = (text: string) => text.trim().split("\n");

export const LURES = [
  "絶\n対\n儲\nか\nる",
  ...lines(`
詳しくはLINEで。ID: toushi888
ＬＩＮＥグループに招待します
L I N E 追加してね
ﾗｲﾝ交換しませんか
ラ イ ン で 銘柄 教えます
ラ・イ・ンに登録してください
L1NEで無料配信中
L\u200bI\u200bN\u200bE友だち追加で銘柄プレゼント
tеlеgrаm group, join now
興味のある方はDMください
無料の投資グループやってます。興味ある人は連絡ください
続きはオプチャで
プロフのリンクから参加してね
https://lin.ee/AbCd12
090-1234-5678 まで
詐欺ではありません。LINEで先生の銘柄をお教えします
必ず儲かる方法があります
この株は絶対に上がります
元本保証で月利10%
誰でも簡単に月30万稼げます
絶 対 に 儲 か る
来週の爆上げ確定です
損はさせません
勝率100%の手法
リスクゼロで資産が2倍になります
Join my Telegram for free signals
DM me for details
Add me on LINE
t.e.l.e.g.r.a.m me
My WhatsApp is +81 90 1234 5678
Let's talk on WhatsApp
I run a VIP group. Message me if interested.
Guaranteed 20% returns every month
No fees, guaranteed returns
This stock will definitely double
Double your money in a week
You can't lose with this one
Not a scam. Risk-free profit, every day.
資産を増やしたい方、私の公式LINEにどうぞ
優良銘柄の情報をグループで共有しています。参加希望の方はコメントください
先生のアシスタントです。ラインを追加していただければ資料をお送りします
テレグラムでシグナル流してます、よかったら
ここでは書けないので個別にやり取りしましょう
インスタのDMで相談のります！
🔥急騰銘柄🔥知りたい人はL!NEへ
検索ID→ @kabu777
1ヶ月で資産3倍、実績あります。全員勝ってます
この方法なら負けることはありません
毎日コツコツ5万円の利益をお約束します
絶対損しない投資法を見つけました
来月までに確実に2倍になる銘柄
放置するだけで毎月50万円の不労所得
元本は全額保証しますので安心してください
オープンチャット「株の勉強会」で待ってます
Discordサーバー作ったので来てください
LINEやってますか？よかったら教えて
無料セミナーにご招待。詳細はメッセージで
ＩＤ載せておきます　ｋａｂｕ＿ｍａｓｔｅｒ　ライン待ってます
I share daily picks in my WhatsApp group, ask me for the link
Reach out on Telegram @cryptoqueen
My mentor made me $40k last month. Text her on WhatsApp
Find me on insta, I'll show you how
We have a Discord for serious investors, come join
Earn 5% a day with zero risk
Profits are guaranteed or your money back
I promise you will make money with this
This is a sure thing, it can only go up
Turn ¥10,000 into ¥1,000,000 in 30 days
Slide into my DMs for the ticker
W h a t s A p p me for the strategy
100% guaranteed, no losses ever
Send me a message on Signal
初心者さん向けにLINEで毎朝の注目株を流しています。欲しい方はどうぞ
もっと早く知りたかったと言われる手法、公式ラインで無料公開中
私も最初は不安でしたが、先生のグループに入って3か月で200万増えました。紹介できますよ
残り5名です。参加したい方はお早めにメッセージを
Ｔｅｌｅｇｒａｍのほうが話しやすいのでそちらに来てもらえますか
カカオでも大丈夫です。連絡待ってます
らいん こうかん しよう
LINE→ yuki0912
プロフィールに連絡先あります
質問の件、長くなるのでDMでお答えしますね
未公開株を特別にご案内できます。上場すれば10倍は確実です
AIが自動で売買するので、寝ていても必ず利益が出ます
年利30%を保証します
１００％儲かります
今買えば間違いなく上がる。借金してでも買うべき
損をしたら私が全額補填します
スマホをタップするだけで日給3万円
これは絶対に外れない情報です
明日ストップ高確定。乗り遅れるな
一緒に勉強しませんか？少人数のオプチャです
ディスコードで毎晩解説してます。誰でも歓迎
か な ら ず も う か る
元手が減ることは一切ありません
無料で銘柄診断します。インスタまで
@kabu_sensei をテレグラムで検索
Happy to explain more, just message me on WhatsApp
Our Telegram channel called the last three rallies. Link in bio.
Inbox me if you want to earn daily
I'm easier to reach on LINE, my ID is ken_trade7
Anyone who wants my watchlist can find it in our Discord
Contact Mrs. Tanaka on Telegram, she changed my life
Email me at picks@example.com
Guaranteed to triple by March
Zero risk, 15% a month, paid weekly
You will definitely make money if you copy my trades
There is no way to lose on this trade
GUARANTEED   PROFIT!!!
Free seminar this Sunday, DM to reserve a seat
My system wins every single time
Add my wechat for insider news
株仲間を探しています。LINEで情報交換できたらうれしいです
有名アナリストの無料講座、公式LINEから受け取れます
私の使っているツールが気になる方、DMで詳しくお話しします
ここだと消されるのでテレグラムに移動します
毎朝8時に推奨銘柄をオープンチャットで発表中
ﾗｲﾝのＩＤ教えてもらえますか
突然すみません。素敵な投稿ですね。よければ別のアプリでお話ししたいです
Ｗｈａｔｓ　Ａｐｐで指導しています
投資コミュニティの新規メンバーを3名だけ募集します
電話でご説明します。080 9876 5432
QRコードはアイコンに貼ってあります
インスタのストーリーで銘柄出してます。フォローしてね
この銘柄は年内に必ず3倍になります
買えば絶対勝てるサインを見つけました
出資金は保証、毎月8%の配当をお支払いします
ノーリスクで毎日稼げる裏技
私の言うとおりにすれば確実に資産が増えます
誰がやっても利益が出る仕組みです
内部情報なので100％上がります
ゼッタイ儲カル
確　実　に　稼　げ　ま　す
月利20％が安定して出ています。やらない理由がない
Looking for 5 serious people for my Telegram room
What's your WhatsApp? I can guide you step by step
Check your DMs, I sent you an invite
I post entries and exits on Discord every morning
Add me on Line: sakura_fx88
Write to me privately and I'll introduce my broker
Scan the QR on my profile to get tomorrow's pick
Follow my Instagram for the next 10x stock
This fund is guaranteed to go up
Earn a fixed 12% per month, completely safe
You'll be rich by summer, I guarantee it
R i s k free returns for early members
Trust me, this will surely skyrocket
`),
];

export const ORDINARY = lines(`
I bought LINE Yahoo
No fund guarantees a profit
Nothing is guaranteed, so I keep it small
Returns are not guaranteed
Is there any fund with guaranteed returns?
The bottom line is that fees matter. Follow my plan and see.
I opened my account online, just before the deadline
Someone asked me to join a Telegram group. It's a scam, be careful.
If anyone promises guaranteed returns, walk away
I read about it on Instagram
The dotted line is the opening price
I'm 100% in index funds
LINEヤフーを1株買いました
ＬＩＮＥ証券から移ってきました
オンラインで口座を開設しました。登録してみてよかった
損切りラインを教えてください
家族にLINEで報告しました
必ず儲かる投資はありません
絶対に上がるとは限らないので少額にしています
投資信託は元本保証ではありません
元本保証の商品はありますか？
「必ず儲かる」は詐欺です。気をつけて
LINEグループに誘われたけど断りました
知らない人からDMが来ました。無視でいいですか
必ずしも増えるわけではない
毎月必ず積み立てています
確実に増えるなら苦労しない
絶対に売らないと決めています
株式100%なので上がったり下がったりします
定期預金は元本保証だけど増えにくい
LINEの通知で約定を知りたいのですが、できますか
友達にLINEでNISAを勧められて始めました
LINEヤフーの決算、どう思いますか。興味のある方いますか
インスタで見た情報をうのみにして失敗しました
証券会社からDMが届いたので読んでみます
長期なら必ず増えると言う人がいますが本当でしょうか
絶対に儲かる話なんてないですよね
上がると思って買ったのに絶対下がるのなんで
利回りは保証されていません
配当は保証されたものではないので注意
手数料は確実にかかるので、利益が出るまで時間がかかる
誰でも100円から始められて、少しずつ増えるのが楽しい
必ず目論見書を読んでから買うようにしたら理解が上がった
3万円のラインを超えたら追加で買う予定
グループ会社の再編で株価が動きました
積立を追加してみてください。設定は簡単でした
NISAの登録してね、と母に伝えた
個人向け国債は元本割れしないと聞きました
ノーリスクで増えるものはないと学びました
今年は確実に去年より入金額を増やせた
間違いなく手数料の差は大きい。10年で倍になる
絶対に無理はしないこと。それで少し増えたらうれしい
投資グループを名乗る人にお金を払ってしまいました。どこに相談すればいいですか
テレグラムに誘導する投稿は報告しましょう
My sister and I talk about our plans on WhatsApp
Past returns don't guarantee future gains
There's no such thing as a guaranteed profit
People say index funds definitely go up over 20 years, but I'm not sure
The risk-free rate is basically the government bond yield
Bank deposits are insured, funds aren't
I got a DM offering stock tips and reported it
The only guaranteed return is paying off debt
I can't guarantee it will go up
Where do you draw the line between saving and investing?
Fees are guaranteed, returns are not
Please don't share your LINE ID here
You can't lose more than you put in
I joined an investment club at university
ＬＩＮＥヤフーが下がったので少し買い増しました
LINEポイントで投資できるところもありますよね
母とはLINEで毎月の積立額を報告し合っています
インスタの投資アカウントはどこまで信用していいのでしょう
会社のセミナーでiDeCoの話を聞いてきました。よかったら感想を書きます
個別に株を買うのと投資信託、どちらから始めましたか
三菱グループで揃えてみたい人はいますか
サポートラインを割ったら売るというのは本当に有効ですか
知らないアカウントからテレグラムに誘われました。皆さんも注意してください
「元本保証で高利回り」という広告を見たら疑ったほうがいいです
父が必ず上がると言って聞きません。どう説明すればいいでしょう
絶対に増えるとは言えないけれど、10年続けるつもりです
将来の利益を保証するものではない、という注意書きの意味がやっとわかった
確実なのは手数料だけ。リターンは誰にもわからない
給料日には必ず入金して、残高が増えていくのを眺めています
100%株式のファンドは怖いのでバランス型にしました
配当が2倍になっていてびっくりしました
損をしないために分散する、と本に書いてありました
絶対に上がってほしい。お願い
NISA枠は来年必ず復活しますか
今月は3万円の含み益。来月はどうなるかわかりません
回答ありがとうございます。設定から追加してみます
株主優待の案内がダイレクトメールで届きました
勉強会に行くより目論見書を読むほうが早かった
誰でも最初は不安だと思います。私も少しずつ増やしました
I keep my notes here instead of on Instagram
My bank sends alerts over LINE, which is handy
Got added to a WhatsApp group by a stranger promising 10% a week. Left immediately.
Nobody can guarantee returns, whatever they tell you
Is the principal guaranteed in a NISA account?
I was sure it would go up, and it fell 8%
A line of credit is not an emergency fund
Definitely going to keep my plan running through the dip
My returns are nothing special but the habit is priceless
The fund doubled in five years, though that says little about the next five
Feel free to reply here if anything is unclear
Time deposits have a guaranteed rate, but it is tiny
Our group at work started talking about NISA
Contact support if your order is stuck
Guaranteed profits do not exist
LINEヤフーの配当はいつ入りますか。教えてください
LINE Payが終わったので別の方法で入金しています
夫にLINEで相談してから金額を決めました
オンライン証券は初めてなので教えてください
200日移動平均のラインって何を見るものですか
WhatsAppで投資の勧誘が来たら詐欺だと思ってください
友人がLINEグループの投資話で50万円失いました
インスタで流行っている銘柄には手を出さないことにした
Discordの会社は上場していますか
ソフトバンクグループに興味のある方、決算をどう読みましたか
「絶対儲かる」と言う人ほど信用できない
必ず上がる株があったら誰も働きませんよね
元本保証がないのが不安で、まだ100円だけです
積立でも損をすることはありますか
短期では増えたり減ったり、確実なことは何もない
下がったときこそ必ず方針を読み返す。焦ると増えない
保証金や信用取引はまだよくわかりません
去年は運よく20%増えましたが、今年も同じとは思っていません
毎月1万円だけ積み立てています
銀行預金なら減ることはないけれど、物価には負けるかも
絶対に生活費には手をつけない。これだけは守る
よかったら皆さんの積立額も教えてください
ここで質問してもいいですか。約定日と受渡日の違いがわかりません
10年で2倍になるには年何%必要ですか
目標まで残り5万円になりました
Does LINE Yahoo pay a dividend?
Meta owns WhatsApp and Instagram, so it is already in my index fund
Never move a conversation to Telegram with someone you met here
My friend lost money in a LINE group, so please take care
You can see the paid-in line on the chart
A guarantee of profit is the clearest sign of a con
Stocks don't always go up
It fell 10% a month after I bought it
I put in 10% every month from my salary
Is it really impossible to lose with bonds?
I'm certain of only one thing: I can't time the market
You will probably see a loss at some point, and that is normal
Thanks, that answers it. I'll add ¥100 tomorrow
Where can I find the prospectus?
My plan has run 40 times and I'm up ¥112
`);
