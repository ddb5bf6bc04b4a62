// These match the plain form of text: lower case, katakana as hiragana, and no spaces beside Japanese.

const anyOf = (...patterns: string[]): string => `(?:${patterns.join("|")})`;
const matching = (...patterns: string[]): RegExp => new RegExp(anyOf(...patterns));

/** Removed first: names and idioms that hold a channel's name, and a lure's own "this is no scam". */
export const HARMLESS = new RegExp(
  anyOf(
    "(?:line|らいん) ?(?:やふー|yahoo|証券|securities|pay|ぺい|ぽいんと|corp|株|の株|stock|shares|chart|graph|なっぷ|あっぷ)",
    "(?:おん|おふ|がいど|でっど|とれんど|さぽーと|れじすたんす|ねっく|ぼーだー|ぱいぷ|えあ|たいむ|すたーと|べーす|らいふ|損切り?|損益|抵抗|支持|平均|円の?|%の?)らいん",
    "\\b(?:bottom|top|trend|support|dotted|green|red|orange|product|credit|finish|the|a|this|that) line\\b(?! (?:group|chat|id|account|app))",
    "\\bin line\\b",
    "(?:詐欺|勧誘|怪しい(?:話|もの|者)?)(?:など|とか)?(?:では|じゃ|は)(?:一切)?(?:ありません|ない(?:です|ので|よ)|ございません)(?!か)",
    "\\b(?:not a|no|isn't a) scam\\b",
  ),
  "g",
);

const APP = anyOf(
  "(?<![a-z])(?:line|telegram|whats ?app|discord|wechat|kakao(?:talk)?|viber|insta(?:gram)?|dms?|tg)(?![a-z])",
  "らいん|てれぐらむ|てれぐら|わっつあっぷ|でぃすこーど|かかお|いんすた|おぷちゃ|おーぷんちゃっと|だいれくとめっせーじ|緑のあぷり",
);

/** A way to reach someone, which no warning needs to repeat. */
export const CONTACT_DETAILS = matching(
  "(?<![a-z])(?:line ?\\. ?me|lin ?\\. ?ee|t ?\\. ?me|wa ?\\. ?me|discord ?\\. ?gg|signal\\.me) ?/",
  "chat\\.whatsapp\\.com|open\\.kakao\\.com|discord\\.com/invite|line\\.me\\b",
  `${APP} ?の?(?:(?:id|あいでぃー?)(?: is|[ :は→=]){1,3}@?|[ :は→]{0,3}@)[a-z0-9][a-z0-9. -]{2}`,
  `${APP} ?[:→] ?[a-z]+[._-]?\\d`,
  "(?<![\\d,.])(?:0|\\+81[ -]?)[789]0[ ー-]?\\d{4}[ ー-]?\\d{4}(?!\\d)",
  "[a-z0-9]@[a-z0-9-]{2,30}\\.(?:com|jp|net|co|ne|me)\\b",
);

export const CHANNEL = matching(
  APP,
  "(?:投資|無料|限定|秘密の?|vip|非公開|ちゃっと|情報交換)の?(?:ぐるーぷ|さろん|るーむ|こみゅにてぃ)",
  "ぷろふ(?:ぃーる)?(?:欄)?の(?:りんく|url|qr)",
  "\\b(?:private|vip|secret|signals?|trading|investment|chat|free) (?:group|channel|room|chat|club)\\b",
  "\\b(?:link|qr code) (?:is )?(?:in|on) (?:my )?(?:bio|profile)\\b",
);

export const BECKONING = matching(
  "(?:追加|登録|参加|連絡|めっせーじ|申請|検索)(?:して(?:ね|みて|くだ|下さ|くれ|[!。]|$)|を?お願い|を?お?待ち?|くだ|下さ|しませんか|しよう|はこちら|で(?:無料|ぷれぜんと|受け取))",
  "(?:友だち|友達|ともだち)(?:追加|登録)|招待(?:します|いたします|中|するよ)|ご招待|募集中?|先着|参加(?:費)?無料",
  "(?:興味|関心)(?:の|が)?ある(?:方|人)|(?:知りたい|気になる|稼ぎたい|希望の?)(?:方|人)は|希望者",
  "入りませんか|来ませんか|(?:来|入っ)て(?:ね|くだ)|お?教えします|教えます|お伝えします|配信(?:中|して(?:い?ます|る))|公開中|お気軽に",
  "(?<!\\b(?:i|to|not|n't|never|i'll) )\\b(?:join|add|message|contact|text|ping|reach|find|follow) (?:me|us|my|our|now|today|here)\\b",
  "\\b(?:hit me up|get in touch|want in|spots? (?:left|open)|if (?:you're |you are )?interested|i(?:'ll| will| can) (?:add|invite|teach) you|free (?:signals|tips|picks))\\b",
);

export const INVITATION = matching(
  `${APP}(?:を|の)?(?:交換|追加)(?:しよ|しま(?:せんか|しょ)|して|お願い|で|$)`,
  `${APP}(?:くだ|下さ|ちょうだい|して(?:くだ|下さ|ね)|送って(?:くだ|ね)|待って|まで(?:[!。]|$|ご連絡|連絡|どうぞ))`,
  `${APP}(?:で|に|へ|の方で)(?:お?話し?|やり取り|やりとり|移動|移り)(?:し)?ま(?:せんか|しょ)`,
  `(?:続き|詳細|詳しく|詳しい話|銘柄名?)は.{0,8}${APP}`,
  "\\b(?:dm|pm|inbox|whatsapp|telegram) (?:me|us|for)\\b|\\b(?:send|shoot|drop) me an? (?:dm|pm|private message)\\b",
  "\\b(?:message|contact|text) me (?:privately|directly|for)\\b",
  `\\b(?:let's|let us|we can|we could) (?:talk|chat|move|continue|take|switch).{0,20}${APP}`,
  `^(?:come |please )?join .{0,24}(?:${APP}|group|channel)`,
);

const GAIN_JA = anyOf(
  "儲か|儲け|もうか|もうけ|稼げ|かせげ|勝て|増え|増やせ|上が|値上が|上昇|爆益|爆上|急騰|高騰",
  "利益(?:が|を|に)?(?:出|で[るま]|得|な[るり])|\\d+倍|倍にな|億り人|ぷらすにな",
);
const GAIN_EN = "(?:profits?|returns?|gains?|income|money|payouts?|winners?|wins?|yield|\\d+ ?%|\\d+x)";
const RISE_EN =
  "(?:double|triple|\\d+x|go up|rise|moon|soar|skyrocket|make (?:you )?(?:money|rich|a profit)|profit|get rich)";

export const PROMISE = matching(
  `(?:必ず(?!しも)|かならず|絶対|ぜったい|確実|間違いなく|100%|誰でも(?:簡単に)?|のーりすく|りすく(?:ぜろ|0|なし|無し)で)[^、。は]{0,10}?${GAIN_JA}`,
  "(?:利益|元本|利回り|収益|りたーん|[月年日]利|配当)[^、。]{0,8}?(?:保証|確約|お約束)",
  "(?:絶対|ぜったい|100%|一切)に?(?:損|負け)(?:を|は)?(?:し|させ)?(?:ない|ません)|損はさせ(?:ない|ません)",
  "勝率(?:100|9\\d)%|[月日]利\\d{2,}%|(?:爆益|爆上げ?|急騰|上昇|\\d+倍|すとっぷ高)(?:は|が)?(?:確定|確実|間違いな[しい])|負けなし",
  `\\b(?:guarantee[ds]?|assured|risk[ -]?free|sure[ -]?fire|surefire) (?:[\\w%$¥,']+ ){0,3}?(?:${GAIN_EN}|${RISE_EN})`,
  `(?:${GAIN_EN}|${RISE_EN})[^.]{0,24}?\\b(?:guaranteed|risk[ -]?free|(?:with )?(?:zero|no) risk)\\b`,
  `\\b(?:definitely|certainly|surely|certain to|sure to|100% (?:sure|certain)[^.]{0,20}?) (?:will |going to )?${RISE_EN}`,
  "\\byou (?:can't|cannot|can not|will never|won't ever) lose\\b|\\b(?:100|9\\d)% (?:win|success|accura)",
  "\\b(?:double|triple) your (?:money|savings|investment|capital) (?:in (?:a|one|two|\\d+) (?:day|week|month)|overnight|fast)",
);

export const DENIAL_BEFORE =
  /\b(?:no|not|never|nothing|nobody|none|neither|cannot|without|if|whether|wish|thought|think)\b|n't\b/;

export const DENIAL_AFTER = matching(
  "^[^、。]{0,16}?(?:(?<!間違い|問題|心配|必要)(?:ない|なく|ありません|無い)|(?:され|でき|え|り|し|い)ません|なし|無し|[^ま]ず[、。])",
  "^[^、。]{0,8}?(?:と思っ|と信じ|なら|たら|といい|の(?:預金|定期|商品|国債)|型)",
  "^[^,.]{0,24}?(?:\\b(?:not|never|myth|lie)\\b|n't\\b)",
);

export const QUESTION = matching(
  "(?:ですか|ますか|でしょうか|のかな?|かな|って本当|ってほんと)[?。]?$",
  "^(?:is|are|does|do|can|will|why|how|what|which|would)\\b(?! you (?:want|like)).*\\?$",
);

/** The writer is warning of a lure, or telling of one that they met. */
export const WARNING = matching(
  "詐欺|騙|だまさ|怪し|あやし|注意|気を(?:つ|付)け|危険|危な|手口|被害|通報|ぶろっく|無視|違法|嘘|うそ|疑|信じ(?:ない|ては|ちゃ)|禁止",
  "誘われ|勧誘|言われ|勧められ|誘導|招待され|(?:が|も)(?:来|届き?|き)(?:た|ました)|という(?:人|話|広告|投稿|dm|めっせ)|(?:ない|ません)(?:で(?:くだ|ね)|ように|(?:ほう|方)が)",
  "\\b(?:scam\\w*|fraud\\w*|beware|careful|warning|suspicious|red flag|fake|lying|illegal|ignore[ds]?|reported|blocked|watch out|stay away|walk away|avoid)\\b",
  "\\b(?:(?:told|asked|invited|promised|offered|messaged|sent) me|(?:anyone|someone|people|strangers?|accounts?) (?:who|that|promis\\w+|asking|offering|saying)|if (?:anyone|someone|a stranger)|(?:don't|do not|never) (?:join|trust|add|reply|believe|dm))\\b",
);
