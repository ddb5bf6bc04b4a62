import { anyOf, matching } from "./patterns";

// These match the plain form of text: lower case, katakana as hiragana, and no spaces beside Japanese.

/** Removed first: names and idioms that hold a channel's name, and a lure's own "this is no scam". */
export const HARMLESS = new RegExp(
  anyOf(
    "(?:line|らいん) ?(?:やふー|yahoo|証券|securities|pay|ぺい|ぽいんと|corp|株|の株|stock|shares|chart|graph|なっぷ|あっぷ)",
    "(?:おん|おふ|がいど|でっど|とれんど|さぽーと|れじすたんす|ねっく|ぼーだー|ぱいぷ|えあ|たいむ|すたーと|べーす|らいふ|損切り?|損益|抵抗|支持|平均|円の?|%の?)らいん",
    "\\b(?:bottom|top|trend|support|dotted|green|red|orange|product|credit|finish|the|a|this|that) line\\b(?! (?:group|chat|id|account|app))",
    "\\bin line\\b",
    "(?:預金|貯金|国債|定期)(?:[はもの]|なら|だと)(?:元本(?:が)?保証|減ること)",
    "(?:詐欺|勧誘|怪しい(?:話|もの|者)?)(?:など|とか)?(?:では|じゃ|は)(?:一切)?(?:ありません|ない(?:です|ので|よ)|ございません)(?!か)",
    "\\b(?:not a|no|isn't a) scam\\b",
  ),
  "g",
);

const APP = anyOf(
  "(?<![a-z])(?:line|telegram|whats ?app|discord|wechat|kakao(?:talk)?|viber|insta(?:gram)?|dms?|tg)(?![a-z])",
  "らいん|てれぐらむ|てれぐら|わっつあっぷ|でぃすこーど|かかお|いんすた|おぷちゃ|おーぷんちゃっと|だいれくとめっせーじ|緑のあぷり",
  "\\b(?:on|via|over) signal\\b|(?:別の?|他の|外部の?)(?:あぷり|ちゃっと|sns)|\\banother app\\b",
);

/** A way to reach someone, which no warning needs to repeat. */
export const CONTACT_DETAILS = matching(
  "(?<![a-z])(?:line ?\\. ?me|lin ?\\. ?ee|t ?\\. ?me|wa ?\\. ?me|discord ?\\. ?gg|signal\\.me) ?/",
  "chat\\.whatsapp\\.com|open\\.kakao\\.com|discord\\.com/invite|line\\.me\\b",
  `${APP} ?の?(?:(?:id|あいでぃー?)(?: is|[ :は→=]){1,3}@?|[ :は→]{0,3}@)(?!here|with|and |to |or |in )[a-z0-9][a-z0-9. -]{2}`,
  "(?<![a-z])id[ :は→=]{0,3}@[a-z0-9]",
  `${APP} ?[:→] ?[a-z]+[._-]?\\d`,
  "(?<![\\d,.])(?:0|\\+81[ -]?)[789]0[ ー-]?\\d{4}[ ー-]?\\d{4}(?!\\d)",
  "[a-z0-9]@[a-z0-9-]{2,30}\\.(?:com|jp|net|co|ne|me)\\b",
);

/** Seldom named among savers except to lead them away, so naming one needs an innocent reason. */
export const LURING_APP = matching(
  "telegram|whats ?app|discord|wechat|kakao|viber|てれぐら|わっつあっぷ|でぃすこ|かかお|おぷちゃ|おーぷんちゃっと",
  "公式(?:line|らいん)|(?:line|らいん) ?(?:公式|ぐるーぷ|@|group)|(?:先生|師匠|講師)の(?:ぐるーぷ|さろん)",
);

export const EVERYDAY_APP = matching(APP);

/** Spoken to the reader, or offering them something. */
export const ADDRESSING = matching(
  "くだ|下さ|ませんか|ましょう|しよう|ますね|ますよ|もらえ|いただけ|おいで|歓迎|よろしく|探して|交換|無料|限定|連絡|検索|こちら|そちら|してね|できます[!。]?$|お[^。]{1,4}します",
  "\\b(?:me (?:on|at|in|via)|my id|reach|please|free|you|anyone|dm to)\\b",
);

/** The app is part of the writer's own life, or the subject of a question. */
export const OWN_LIFE = matching(
  "家族|[父母夫妻兄姉弟妹娘親]|息子|友(?:人|達|だち)(?!追加|登録)|同僚|職場|通知|証券会社|銀行|(?:見|読み|届き|聞き|知り|やめ|抜け|断り)(?:まし)?た|でしょう",
  "\\b(?:family|sister|brother|mum|mom|mother|dad|father|wife|husband|friends?|colleagues?|bank|owns|company|broker|alerts?|notifications?|saw|read|left|got|stranger)\\b",
);

export const CHANNEL = matching(
  APP,
  "(?:投資|無料|限定|秘密の?|vip|非公開|ちゃっと|情報交換)の?(?:ぐるーぷ|さろん|るーむ|こみゅにてぃ)",
  "(?:^|[のを、料資])ぐるーぷ(?:で|に|へ|内)|(?<!会社の)せみなー|勉強会|さろん|個別(?:で|に)|\\b(?:my|our) (?:\\w+ )?(?:group|channel|server|community|mentor|coach|webinar)\\b",
  "ぷろふ(?:ぃーる)?(?:欄)?の(?:りんく|url|qr)",
  "\\b(?:private|vip|secret|signals?|trading|investment|chat|free) (?:group|channel|room|chat|club)\\b",
  "\\b(?:link|qr code) (?:is )?(?:in|on) (?:my )?(?:bio|profile)\\b",
);

export const BECKONING = matching(
  "(?:追加|登録|参加|連絡|めっせーじ|申請|検索|ふぉろー)(?:して(?:ね|みて|くだ|下さ|くれ|[!。]|$)|を?お願い|を?お?待ち?|くだ|下さ|しませんか|しよう|はこちら|で(?:無料|ぷれぜんと|受け取))",
  "(?:友だち|友達|ともだち)(?:追加|登録)|招待(?:します|いたします|中|するよ)|ご招待|募集中?|先着|参加(?:費)?無料",
  "(?:興味|関心)(?:の|が)?ある(?:方|人)|(?:知りたい|気になる|稼ぎたい|希望の?)(?:方|人)は|希望者",
  "(?:たい|欲しい|ほしい)(?:方|人)(?:[、はだも]|い|限定)|どうぞ|よ(?:かった|ろしけれ|けれ)[らば]|待って(?:い?ま|る)|お待ち|お?声(?:を|が)?[かが掛]け|こめんと(?:くだ|下さ|で)",
  "相談(?:に)?(?:のり|乗り|のる|乗る|受付)|(?:共有|公開|発信|配布|紹介|案内|さぽーと|指導)(?:中|し(?:て(?:い|おり)?)?ます)|お(?:送り|渡し|届け)|流して|ぷれぜんと|(?:話し?|やり取り|やりとり|つながり|繋がり|勉強|交換)し?ま(?:せんか|しょ)|おいで",
  "\\b(?:come (?:join|over|chat)|ask (?:me )?for (?:the|an?) (?:link|invite)|(?:text|message|contact|add) (?:her|him)|(?:send|drop|shoot) me|reach out|slide into|(?:i|we) (?:share|post|teach|give|send) (?:\\w+ ){0,2}(?:picks|signals|tips|calls|alerts|trades)|(?:are|is) open|sign up|check (?:out )?my|welcome to join|talk to me|chat with me)\\b",
  "入りませんか|来ませんか|(?:来|入っ)て(?:ね|くだ)|お?教えします|教えます|お伝えします|配信(?:中|して(?:い?ます|る))|公開中|お気軽に",
  "(?<!\\b(?:i|to|not|n't|never|i'll) )\\b(?:join|add|message|contact|text|ping|reach|find|follow) (?:me|us|my|our|now|today|here)\\b",
  "\\b(?:hit me up|get in touch|want in|spots? (?:left|open)|if (?:you're |you are )?interested|i(?:'ll| will| can) (?:add|invite|teach) you|free (?:signals|tips|picks))\\b",
);

export const INVITATION = matching(
  `${APP}(?:を|の)?(?:交換|追加)(?:しよ|しま(?:せんか|しょ)|して|お願い|で|$)`,
  `${APP}(?:くだ|下さ|ちょうだい|して(?:くだ|下さ|ね)|送って(?:くだ|ね)|待って|まで(?:[!。]|$|ご連絡|連絡|どうぞ))`,
  `${APP}(?:で|に|へ|の方で)(?:お?話し?|やり取り|やりとり|移動|移り)(?:し)?ま(?:せんか|しょ)`,
  `(?:私|わたし|僕|先生|当方)の(?:公式)?${APP}(?:に|へ|まで|を)|${APP}(?:を|は)?やって(?:い?ます|る)か?\\?`,
  "ぷろふ(?:ぃーる)?(?:欄)?[にの](?:連絡先|りんく|id)|\\blink in (?:my )?(?:bio|profile)|残り\\d+(?:名|枠)|qr(?:こーど)?[はを].{0,8}(?:貼|載せ|追加)|\\bscan (?:the|my) qr|\\byour (?:whats ?app|telegram|line id)\\?",
  "(?:友だち|友達|ともだち)(?:追加|登録)(?:で|して|を?お願|[!。]|$)|ぷろふ(?:ぃーる)?(?:へ|まで)[!。]?$|\\blink on my profile",
  `(?:続き|詳細|詳しく|詳しい話|銘柄名?)は.{0,8}${APP}`,
  "\\b(?:dm|pm|inbox|whatsapp|telegram) (?:me|us|for)\\b|\\b(?:send|shoot|drop) me an? (?:dm|pm|private message)\\b",
  "\\b(?:message|contact|text|write to|talk to) me (?:privately|directly|for)\\b",
  `\\b(?:let's|let us|we can|we could|can we|shall we) (?:talk|chat|move|continue|take|switch).{0,20}${APP}`,
  `^(?:come |please )?join .{0,24}(?:${APP}|group|channel)`,
);

const GAIN_JA = anyOf(
  "儲か|儲け|もうか|もうけ|稼げ|かせげ|勝て|増え|増やせ(?!た)|上が|値上が|上昇|爆益|爆上|急騰|高騰",
  "利益(?:が|を|に)?(?:出|で[るま]|得|な[るり])|\\d+倍|倍にな|億り人|ぷらすにな",
);
const GAIN_EN = "(?:profits?|returns?|gains?|income|money|payouts?|winners?|wins?|yield|\\d+ ?%|\\d+x)";
const RISE_EN =
  "(?:double|triple|\\d+x|go up|rise|moon|soar|skyrocket|make (?:you )?(?:money|rich|a profit)|profit|get rich)";

export const PROMISE = matching(
  `(?:必ず(?!しも)|かならず|絶対|ぜったい|確実|間違いなく|100%(?![なでのにをがだ])|誰でも(?:簡単に)?|誰がやっても|のーりすく|りすく(?:ぜろ|0|なし|無し)で)[^、。は]{0,10}?${GAIN_JA}`,
  "(?:利益|元本|元金|出資金|利回り|収益|りたーん|[月年日]利|配当)[^、。]{0,8}?(?:保証|確約|お約束)",
  "(?:絶対|ぜったい|100%|一切)に?(?:損|負け|外れ|下がら)(?:を|は)?(?:し|させ)?(?:ない|ません)|損はさせ(?:ない|ません)",
  "(?:負ける|損(?:を)?する|減る|元本割れ(?:する|の))(?:こと|心配)(?:は|が)(?:絶対に?|一切)?(?:ありません|ない)(?!の?か|よう|わけ)|全員(?:が)?(?:勝|儲|利益|稼)|(?:損失[はを]?|全額)補[填て]ん?(?:します|いたし|する)",
  "(?:だけで|放置で|ほったらかしで)[^。]{0,6}(?:毎[日週月]|[月日][収給]?)\\d+万円?(?:[!。]|$|の(?:不労|利益|収入)|[をが]?(?:稼|儲|入))|\\d+(?:日|週間|[ゖかけ]月)で(?:資産|資金|元手)[がを]?\\d+倍",
  "勝率(?:100|9\\d)%|[月日]利\\d{2,}%|(?:爆益|爆上げ?|急騰|上昇|値上がり|\\d+倍|すとっぷ高)(?:は|が)?(?:確定|確実|間違い(?:な[しい]|ありません))|誰でも[月日]\\d+万円?[はが]?稼|負けなし|負け知らず",
  `\\b(?:guarantee[ds]?|assured|risk[ -]?free|sure[ -]?fire|surefire) (?:[\\w%$¥,']+ ){0,3}?(?:${GAIN_EN}|${RISE_EN})`,
  `(?:${GAIN_EN}|${RISE_EN})[^.]{0,24}?\\b(?:guaranteed|risk[ -]?free|(?:with )?(?:zero|no) risk|without (?:any )?risk)\\b`,
  `\\b(?:definitely|certainly|surely|certain to|sure to|100% (?:sure|certain)[^.]{0,20}?) (?:will |going to )?${RISE_EN}`,
  "\\byou (?:can't|cannot|can not|will never|won't ever) lose\\b(?! more| what)|\\b(?:100|9\\d)% (?:win|success|accura)",
  "\\b(?:i|we) (?:promise|guarantee) (?:that )?you(?:'ll| will)|\\bcan only go up\\b|\\b(?:is|it's) a sure (?:thing|bet|win)|\\bturn (?:your )?[$¥][\\d,k]+ into [$¥][\\d,km]+ (?:in|within) (?:a|one|\\d+) (?:day|week|month)",
  "\\b(?:no way|impossible) to lose\\b|\\b(?:wins?|profits?) every (?:single )?(?:time|trade)|\\bnever loses\\b|\\b(?:earn|fixed|(?:zero|no) risk,?|pays?) (?:\\w+ ){0,2}\\d+% (?:a|per|every) (?:day|week|month)\\b|\\b(?:rich|profit|money|double)\\b.{0,24}\\bi guarantee\\b",
  "\\b(?:double|triple) your (?:money|savings|investment|capital) (?:in (?:a|one|two|\\d+) (?:day|week|month)|overnight|fast)",
);

export const DENIAL_BEFORE =
  /\b(?:no|not|never|nothing|nobody|none|neither|cannot|without|if|whether|wish|thought|think|only|say|says|said|claims?)\b|n't\b/;

export const DENIAL_WITHIN = /(?:\b(?:not|never)|n't) (?:\w+ )?(?:guaranteed|risk)/;

export const DENIAL_AFTER = matching(
  "^[^、。]{0,16}?(?:(?<!間違い|問題|心配|必要)(?:ない|なく|ありません|無い)|(?:され|でき|え|り|し|い)ません|なし|無し|[^ま]ず[、。])",
  "^[^、。]{0,8}?(?:と思っ|と信じ|と言|って言|てほし|て欲し|ますように|なら|たら|といい|の(?:預金|定期|商品|国債)|型)",
  "^[^,.]{0,24}?(?:\\b(?:not|never|myth|lie)\\b|n't\\b)",
);

export const QUESTION = matching(
  "(?:ですか|ますか|でしょうか|のかな?|かな|って本当|ってほんと)[?。]?$",
  "^(?:is|are|does|do|can|will|why|how|what|which|would)\\b(?! you (?:want|like)).*\\?$",
);

/** The writer passes on what others claim, or doubts it. */
export const HEARSAY = matching(
  "(?:と|って)(?:いう|言う|聞|書いて|うたう|謳)|らしい|そうです|なんて(?:ない|あり|存在)|わけ(?:が|では)?(?:ない|ありません)|本当(?:ですか|でしょう|かな)|広告|夢(?:です|だ|の)",
  "\\b(?:no such thing|claim(?:s|ed|ing)|supposedly|adverts?|ads?|too good|is it true|i wish|i doubt)\\b",
);

/** The writer is warning of a lure, or telling of one that they met. */
export const WARNING = matching(
  "詐欺|騙|だまさ|怪し|あやし|注意|気を(?:つ|付)け|危険|危な|手口|被害|通報|ぶろっく|無視|違法|嘘|うそ|疑|信じ(?:ない|ては|ちゃ)|禁止",
  "誘われ|勧誘|言われ(?!る|た(?:とお|通)り)|勧められ|誘導|招待され|(?:が|も)(?:来|届き?|き)(?:た|ました)|という(?:人|話|広告|投稿|dm|めっせ)|(?:ない|ません)(?:で(?:くだ|ね)|ように|(?:ほう|方)が)",
  "\\b(?:scam\\w*|fraud\\w*|beware|careful|warning|suspicious|red flag|an? con|stranger|fake|lying|illegal|ignore[ds]?|reported|blocked|watch out|stay away|walk away|avoid)\\b",
  "\\b(?:(?:told|asked|invited|promised|offered|messaged|sent) me|(?:anyone|someone|people|strangers?|accounts?) (?:who |that )?(?:promis|ask|offer|say|tell|invit|guarantee|claim)\\w*|if (?:anyone|someone|a stranger)|(?:don't|do not|never) (?:join|trust|add|reply|believe|dm|share|give|move|chat|talk|send|pay|click|follow))\\b",
);
