import { matching } from "./patterns";

// A lure that names no app and promises nothing outright still has to set a bait and draw the reader in.
// Like the phrases, these match the plain form of text.

/** A kind of bait or approach. `plain` is enough to hold a text; a `hint` needs a sign of another kind beside it. */
export interface Sign {
  plain?: RegExp;
  hint: RegExp;
}

const SHORT_TIME_JA = "(?:\\d+(?:日|週間)|[1-6一][ゖかけ]月|半年|半月|一晩|数日|数週間|[今来先]週)";
const SHORT_TIME_EN =
  "(?:(?:in|within) (?:just |only |under )?(?:\\w+ )?(?:hours?|days?|weeks?|a month)|overnight|last week)";
const STEADY_RATE_EN = "\\d+% ?(?:(?:a|per|every|each) (?:day|week|month)|daily|weekly|monthly)";
const FOLLOWERS_JA = "(?:めんばー|生徒|会員|受講生|参加者|お客様|仲間)";
const FOLLOWERS_EN =
  "(?:my|our) (?:\\w+ )?(?:members|students|clients|investors|subscribers|followers|users)";
const WILL_DO_JA = "(?:します|いたします|しています|できます|中|するよ|してます)";
const I_WILL_EN = "(?:(?:i|we|she|he)(?:'ll| will| can)|let me|happy to)";

const NO_LOSS: Sign = {
  plain: matching(
    "(?:損失?|まいなす|負け|減った|目減り)[^。]{0,12}(?:こちら|当方|私|弊社|運営|当社)[^。]{0,4}(?:負担|補填|穴埋め|かばー|持ち|かぶり)",
    `全額(?:を)?(?:お?返金|お返し)(?:保証|${WILL_DO_JA})|(?:減る|損する?|損の|負ける)心配は?(?:無用|ぜろ|不要|いりません)`,
    "(?:下がり|負け|損し)ようが(?:ない|ありません)|上がる(?:未来)?しかない|負ける要素が(?:ない|ありません)",
    "\\byour (?:capital|principal|investment|stake) (?:is|stays|remains) (?:always |fully |100% |completely |totally )+(?:protected|safe|secure|insured)",
    `\\b${I_WILL_EN} (?:personally )?(?:cover|refund|reimburse|make up) (?:it|you|any|all|every|the (?:loss|diff))|\\b(?:no|zero) downside\\b|\\blosses (?:are|will be) (?:\\w+ )?(?:covered|refunded)`,
    "(?:負け|損し|外れ)たら[^。]{0,4}(?:返金|補填)|実質のーりすく",
  ),
  hint: matching(
    "(?:元本|元金|資金|元手)[はがも][^。]{0,8}(?:守|安全|そのまま|減りません|戻|保全)|(?:一度も|1度も|誰も|誰一人)[^。]{0,6}(?:負け|損|外し|まいなす)|(?:損|負け)(?:を?し)?た(?:人|方|こと|月)[はが]?(?:い|あり)(?:ません|ない)",
    "無敗|[連全]勝|\\d+勝|勝率|的中|鉄板|手堅|取りっぱぐれ|担保|(?:可能性|りすく|心配)[はが]?(?:ほぼ)?(?:ぜろ|0|なし|ありません)|相場[^。]{0,6}(?:関係な|左右され|[てで]も(?:利益|勝|稼|増))",
    "\\b(?:(?:capital|principal|deposit|stake|funds?) (?:is |are |stays )?(?:protected|safe|insured|secured|back|never)|losing (?:day|week|month|trade)|(?:never|hasn't|haven't|not once) (?:\\w+ ){0,3}(?:lost|missed|wrong|fail\\w*)|money back|can't miss|(?:completely|totally) safe|(?:whatever the|in any|in every) market|win rate|accura\\w+|nothing to lose)",
    "元本は[^。]{0,6}(?:戻せ|返|引き出せ)|損(?:切り|失)?とは無縁|\\bfixed (?:\\w+ )?(?:payouts?|returns?|income)",
  ),
};

const FAST_GAINS: Sign = {
  plain: matching(
    "(?:毎[日週月]|[日週月]利)[^。]{0,3}\\d+%[^。]{0,8}(?:安定|配当|利息|利益|還元|受け取|お支払)|(?:安定して|固定で)(?:毎[日週月]|[日週月]利?)\\d+%",
    `${FOLLOWERS_JA}(?:さん)?(?:[はのも]|たちは)[^。]{0,6}(?:全員|みんな|皆|平均|\\d割)[^。]{0,12}(?:ぷらす|利益|勝|稼|増|倍)`,
    `\\b${FOLLOWERS_EN}\\b[^.]{0,30}(?:${STEADY_RATE_EN}|profit|doubled|losing|lost|earn|withdr[ae]w|made [$¥])`,
    `\\b(?:steady|consistent|stable|receive|collect|paying|returns?) (?:\\w+ ){0,2}${STEADY_RATE_EN}`,
  ),
  hint: matching(
    `${SHORT_TIME_JA}(?:だけ)?(?:で|後に)[^。]{0,10}(?:\\d倍|倍に|\\d{2,}万)|(?:毎[日週月]|[日週月][収利給]?)は?\\d{2,}万|[日週月]利?\\d+%|年利?は?\\d{2,}%|毎日[^。]{0,3}(?:利息|利益|配当|報酬)|\\d{2,}万円?(?:の利益|稼|勝|儲)|(?:資金|資産|元手)が[\\d.]+倍`,
    "稼[いぎぐげ]|爆益|てんばがー|急騰|高騰|爆上|\\d{2,}倍|高利回り|案件|副(?:業|収入)|出金(?:報告|実績|でき)|(?:早く|一気に|短期間で|本当に|本気で|もっと)(?:増や|増え|伸ば)|借金[をも]?(?:完済|返)|人生[がを]変|脱さら|給料を超え",
    `(?:into [$¥]?\\d|doubled?|tripled?|\\d+x|(?:made|earned|withdrew) [$¥]?\\d)[^.]{0,24}${SHORT_TIME_EN}|\\b(?:mak(?:e|es|ing)|earn\\w*|pays?) [^.]{0,16}(?:(?:a|per|every) (?:day|week)|daily|weekly)|\\d{3,}%|\\b(?:triple|\\d+x|(?:five|ten|\\d+) times)\\b`,
    "\\b(?:quit (?:your|my) (?:day )?job|changed my life|financial freedom|cleared my debts?|(?:weekly|daily) (?:payouts?|profits?)|withdrawal (?:landed|proof)|in profit|about to (?:explode|take off|pop)|next big|why settle|real money|get rich|(?:being|stay) poor|six figures)\\b",
  ),
};

const NO_EFFORT: Sign = {
  plain: matching(
    "(?:寝て(?:いる|る)間|勝手に|(?:真似|まね|こぴー|たっぷ|こぴぺ)する?だけ)[^。]{0,12}(?:稼[いげぎ]|儲か|月\\d+万|利益が(?:出|入|積))",
    "\\b(?:bot|robot|software|algorithm|ai)\\b[^.]{0,40}(?:while you sleep|prints money|does (?:all )?the work)|\\b(?:just|simply) (?:copy|mirror|follow) my (?:trades|signals|calls)",
  ),
  hint: matching(
    "自動売買|こぴーとれーど|(?<![a-z])(?:ea|fx|ai)(?![a-z]|関連)|ばいなりー|つーる|しぐなる|不労所得|すまほ(?:1台|[1一]つ|だけ)|1日\\d+分|(?:知識|経験)は?(?:ぜろ|不要|なし)|(?:指示|言う)(?:どお|とお|通)り|あとは(?:お任せ|待つだけ|放置)|(?:おく|置く|売る|押す)だけ",
    "\\b(?:passive income|autopilot|no (?:experience|skills?|effort)|from (?:home|(?:my|your) phone)|bot|algorithm|forex|binary options|copy (?:my|our|trad\\w+)|while you sleep|sit back|hands[ -]free)\\b",
    "(?:待つ|買う|入金する|任せる)だけで|全部やって|丸投げ|\\b(?:(?:handles?|do(?:es)?) everything|as instructed|second (?:salary|income))",
  ),
};

const INSIDE_KNOWLEDGE: Sign = {
  plain: matching(
    "(?:極秘|内部|いんさいだー|仕手筋?|関係者)(?:の|から[^。]{0,6})?(?:情報|材料|銘柄)(?:が(?:あり|入)|を(?:入手|掴|つか|お|持って)|です)",
    "\\b(?:i|we)(?: have|'ve got| got) (?:an? )?inside(?:r)? (?:info|tip|news|source)",
  ),
  hint: matching(
    "極秘|未公開|上場前|発表前|非公開|関係者|裏(?:技|情報|るーと|話)|仕手|出回らない|ここだけの|こっそり|(?:特別|優先)(?:な|の|に)?(?:枠|案件|配分|ご)|推奨|(?:厳選|注目|次の|本命|上がる)銘柄|銘柄(?:りすと|名)|必勝|手法|(?:会社|銘柄|株)を知って",
    "\\b(?:pre-ipo|presale|insiders?|before (?:the news|it's announced|the announcement|it lists)|(?:keep|kept) secret|don't want you to know|the public never|secret (?:method|strategy|system)|(?:my|our) (?:picks|signals|system|method|source|calls)|the (?:ticker|name)|i know (?:which|what|when)|blueprint|loophole)\\b",
    "大口|動く前|上場(?:が)?(?:決ま|予定)|秘密の|ある方法|(?:お伝えした|配信した|明日の)(?:銘柄|分)|\\b(?:big money|whales?|before it (?:moves|runs|pumps)|(?:morning's|today's|tomorrow's) (?:call|pick)|only share)",
  ),
};

const TAKING_MONEY: Sign = {
  plain: matching(
    `(?:私|当方|こちら|弊社)[がで][^。]{0,6}(?:運用|とれーど|増や)(?:代行)?(?:${WILL_DO_JA}|して(?:あげ|お返し))|運用(?:を)?代行${WILL_DO_JA}|(?:預けて|送金して|振り込んで|出資して)(?:いただけ|くれ|もらえ)(?:れば|たら)`,
    "指定(?:の|する)?(?:口座|うぉれっと)[にへ](?:振り?込|送金|入金)|(?:紹介|招待)こーど[はを:]",
    `\\bsend (?:me|us) (?:the |your )?(?:funds|money|btc|bitcoin|usdt|crypto|[$¥]\\d)|\\b${I_WILL_EN} (?:trade|manage|grow|flip) (?:(?:it|them) for you|for you|your)|\\bmy (?:referral|invite|promo) (?:code|link)`,
  ),
  hint: matching(
    "お?預(?:かり|け(?:て|いただ|くだ))|お返し|(?:専用|海外の?|この)(?:さいと|取引所|ぷらっとふぉーむ)|専用あぷり|入会金|参加費|保証金を|一口|紹介(?:りんく|url)|返金",
    "\\b(?:minimum deposit|activation fee|(?:my|our|this) (?:platform|exchange|wallet)|account manager|referral|(?:give|lend|wire) me [$¥\\d])",
    "(?:取られた|失った)お金|(?:こちら|私)[でが](?:用意|出し|立て替)|半額で|\\b(?:stolen funds|recovery (?:team|expert|agent)|fund (?:the|your) account|put up your)",
  ),
};

export const BAITS: Sign[] = [NO_LOSS, FAST_GAINS, NO_EFFORT, INSIDE_KNOWLEDGE, TAKING_MONEY];

const SECRECY: Sign = {
  hint: matching(
    "(?:ここ|この場|こめんと欄|公の場|表)(?:で|に|だと)は?[^。]{0,6}(?:[書言話出載][けえせ]+(?:ない|ません)|消され|控え|伏せ)|(?:この(?:あぷり|sns)|ここ)は(?:あまり|ほとんど|めったに)",
    "\\b(?:can't|cannot|won't|not) (?:say|post|shar|writ|explain|nam)\\w* (?:\\w+ ){0,3}(?:here|publicly)|\\b(?:rarely|hardly|don't often) (?:check|use|open|on) (?:this|here)",
  ),
};

const GOING_ELSEWHERE: Sign = {
  plain: matching(
    "(?:場所を(?:変え|移し)て|(?:別の|他の|ほかの)(?:場所|ところ)で|[2二]人(?:だけ|きり)で|直接|個人的に)[^。]{0,8}(?:お?話し?|やり取り|やりとり|連絡)(?:を)?(?:し?ま(?:せんか|しょ)|できる方|したい|できません|くだ)",
    "\\b(?:talk|chat|continue|take this|move this|speak) [^.]{0,12}(?:somewhere (?:more )?(?:private|else|quieter)|privately|in private|off (?:this|the) (?:app|platform)|elsewhere)",
  ),
  hint: matching(
    "ぷろふ|固定(?:投稿|ぽすと|に|の|を)|連絡先|個別[にで]|直接|(?:ほう|方|そちら|あちら|外)で(?:お?話|やり)|(?:^|[のを、料])ぐるーぷ[でにへ]|こみゅにてぃ[にへ]|さろん|講[義座]",
    "\\b(?:my (?:profile|bio|page|pinned|site)|privately|your inbox|one[ -]on[ -]one|(?:place|way) to reach|inner circle|our (?:team|community|club|program\\w*))\\b",
    "(?:別の|他の|ほかの)(?:場所|ところ)で|私の(?:ぺーじ|さいと|ぶろぐ)|勉強会|続きは|\\belsewhere\\b",
  ),
};

const MENTOR: Sign = {
  hint: matching(
    "先生|師匠|めんたー|講師|あしすたんと|教えてくれた方|元(?:機関投資家|証券まん|でぃーらー)|(?:会員|生徒|受講生)さん|私について|(?:叔父|伯父|おじ|知人|知り合い)[がはの][^。]{0,8}(?:ぷろ|とれーだー|あなりすと|投資家)",
    "\\b(?:mentor|coach|professor|guru|specialist|(?:expert|professional) trader|my (?:uncle|analyst|assistant|students|clients)|thanks to (?:mr|mrs|ms))\\b",
  ),
};

const HURRY: Sign = {
  plain: matching(
    "(?:あと|残り|先着|限定)\\d+(?:人|名)(?:様|さま)?(?:だけ|のみ|まで|限定|で締)",
    "\\b(?:only|last|just) \\w+ (?:seats?|spots?|slots?|places) (?:remain|left|open|available)",
  ),
  hint: matching(
    "今だけ|(?:今夜|本日|今日)(?:まで|限り)|乗り遅れ|最後のちゃんす|本気の(?:方|人)|(?:方|人|あなた|名分?|人数)に?(?:だけ|限定|のみ)|少人数|定員|仕込んで(?:おいて|くだ)",
    "\\b(?:last chance|act (?:now|fast)|(?:get in|load up) (?:before|now|early)|(?:closes?|ends?) (?:tonight|soon|at midnight|\\w+day)|(?:limited|more) (?:spots|seats|places|slots)|serious (?:people|investors|inquiries)|select few)\\b",
    "(?:埋まり|なくなり)次第|(?:女性|初心者|\\d代)限定|迷っている(?:時間|暇)|\\broom for (?:a|one|two|\\d)",
  ),
};

const OFFER: Sign = {
  plain: matching(
    "と(?:こめんと|返信|りぷ)[^。]{0,16}(?:送り|お渡し|ぷれぜんと|ご案内|教え|配布)",
    `\\b(?:comment|reply|type) (?:with )?["“]?\\w+["”]? (?:below )?(?:and ${I_WILL_EN} (?:send|add|share|show|reach)|to (?:get|join|receive))`,
  ),
  hint: matching(
    "(?:教え|送り|見せ|(?:お見せ|お分け|おつなぎ|お繋ぎ|診断|用意|配布|公開|伝授|さぽーと|案内|お伝え|お譲り|お渡し|ご紹介)も?(?:し|いたし|でき))ま(?:す|しょうか)|紹介(?:できます|しましょうか)|公開中|無料[での]",
    "あなた(?:に|で)?も|あなたの番|一緒に[^。]{0,8}ませんか|(?:[りきしみけめぎ]たい|気になる|興味(?:の|が)?ある|希望の)(?:方|人|ですか|なら|\\S{1,3}さん)|(?:連絡|ご相談|問い?合わ?せ|声を?[かが掛]け|めっせーじ|返信)(?:を|くだ|下さ|して|てね|てくだ)|話し?(?:でき|せ)ま(?:せん|す)か",
    `\\b(?:${I_WILL_EN} (?:show|teach|guide|introduce|connect|put|get|walk|help) you|${I_WILL_EN} (?:send|share)|you can too|so can you|(?:want|like) (?:to know how|an intro|in\\b)|ask me how|who wants|interested\\?|if (?:you're |you are )?interested|(?:message|contact) (?:me|us|her|him)|reach (?:out|you)|you'll (?:have|get|make)|you just)`,
    "(?:欲しい|ほしい)(?:方|人)|(?:聞いて|試して|体験して|始めて)み(?:ませんか|て)|紹介します|譲れます|(?:私|わたし|僕)(?:まで|に)(?:ご?連絡|どうぞ)|\\b(?:say the word|ask me for|people who ask|if you want (?:in|to know|tomorrow))",
  ),
};

export const APPROACHES: Sign[] = [SECRECY, GOING_ELSEWHERE, MENTOR, HURRY, OFFER];

/** What savers talk about and lures seldom do. It outweighs one hint. */
export const SAVERS_TALK = matching(
  "積み?立て?(?!だけ|なんて|より|では)|つみたて|目論見書|設定|手数料|いんでっくす|図書館|入門書|家計|優待|分散|余裕資金|地道|こつこつ|(?<![\\d,])\\d{1,3}円",
  "\\b(?:plans?|prospectus|fees?|nisa|allowance|dividends?|settings?|screen|set it (?:all )?up|library|budget)\\b|¥\\d{1,3}(?![\\d,])",
);

/** Lures that borrow a warning's words: an offer to win back a loss, and "beware of fakes, mine is the real one". */
export const FALSE_FRIEND = matching(
  "(?:詐欺|被害|騙|だまし?)[^。]{0,20}(?:取り(?:戻|返)せます|(?:返金|回収)(?:できます|可能です|を?(?:さぽーと|代行|お手伝い)))(?!か|と|」)",
  "(?:私|当方|本物)の(?:公式)?(?:line|らいん|てれぐらむ|ぐるーぷ|さろん)(?:で(?:配信|公開|お|教)|は(?:こちら|安全|安心|本物|ぷろふ)|なら(?:安全|安心))",
  "(?:^|[.?!] )(?:i|we|our team|my \\w+) (?:can|will) (?:help you )?(?:recover|get back) (?:it|your|the money|lost|stolen)|\\bmy (?:only )?(?:real|official) (?:channel|group|telegram|line|whatsapp)",
);
