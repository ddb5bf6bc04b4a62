import { defineStrings } from "@/lib/i18n/defineStrings";

export const useExplainStrings = defineStrings({
  en: {
    about: "About: {{title}}",
    example: "In your case",
    understood: "Got it",
    "nav.title": "NAV",
    "nav.text":
      "A fund's price, given for 10,000 units. It is worked out once a day, in the evening, after orders close. So you order first and learn the price afterwards.",
    "nav.example": "At a NAV of {{nav}}, {{amount}} buys about {{units}}.",
    "units.title": "Units",
    "units.text":
      "A fund is cut into tiny pieces called units, which is why ¥100 is enough. Their number stays the same from day to day; what each is worth moves with the NAV.",
    "units.example": "{{units}} × {{nav}} ÷ 10,000 = {{value}}",
    "nisa.title": "NISA frames",
    "nisa.text":
      "Gains in NISA are free of tax. Each year you have two frames: tsumitate, ¥1,200,000, for plans in eligible funds, and growth, ¥2,400,000, for shares and other purchases. We pick the frame for you.\n\nThe lifetime limit is ¥18,000,000. What you sell returns to it the next year, at the price you paid.",
    "nisa.example": "{{left}} is left in your {{year}} {{frame}}.",
    tsumitate: "tsumitate frame",
    growth: "growth frame",
    "trustFee.title": "Trust fee",
    "trustFee.text":
      "What it costs to have the fund run for you. A little is taken inside the NAV each day, so you never get a bill and nothing leaves your cash.",
    "trustFee.example": "{{percent}} a year on {{value}} is about {{fee}}.",
    "marketOrder.title": "Market order",
    "marketOrder.text":
      "You choose how many shares, and they trade at the next price on the market. That can be a little above or below the price you see now. While the market is closed, the order waits for it to open.",
    "marketOrder.example": "The estimate uses the latest price, {{price}} a share.",
    "settlement.title": "Settlement",
    "settlement.text":
      "The day on which the money really changes hands, a few business days after the price is fixed. Money from a sale can be used from then. This day also decides which year's NISA and tax an order counts in.",
    "settlement.example": "The price is that of {{priced}}, and the order settles on {{settled}}.",
    "unrealisedGain.title": "Unrealised gain",
    "unrealisedGain.text":
      "What your holdings are worth now, less what you paid. It moves every day and can be below zero. It becomes a real gain or loss only when you sell.",
    "unrealisedGain.example": "You paid {{cost}} for what is now worth {{value}}.",
    "buyingPower.title": "Buying power",
    "buyingPower.text":
      "The cash that you can use now. Money for an open order is set aside until it fills or is cancelled. Money from a sale joins on its settlement date.",
    "buyingPower.example": "You can use {{free}} now.",
    "buyingPower.held": " {{amount}} is set aside for orders.",
    "buyingPower.incoming": " {{amount}} is on its way.",
    "averageCost.title": "Average cost",
    "averageCost.text":
      "The price you paid, averaged over all your purchases and with fees included. Above it you have a gain; below it, a loss.",
    "averageCost.exampleFund": "You paid {{cost}} per 10,000 units on average. The NAV is now {{price}}.",
    "averageCost.exampleShare": "You paid {{cost}} a share on average. The price is now {{price}}.",
    "riskLevel.title": "Risk level",
    "riskLevel.text":
      "How widely the price swings, from 1 (gently) to 5 (widely). Wider swings go down as well as up. Even a level 1 fund can lose money.",
    "riskLevel.example": "This fund is level {{level}} of 5.",
    "distribution.title": "Distribution",
    "distribution.text":
      "Money paid out of the fund to you. The NAV falls by the same amount, so it is no extra gain. Any part that only hands back your own money is free of tax. You can take it as cash or reinvest it.",
    "distribution.example": "Of this {{gross}}, {{special}} was your own money handed back.",
    "tax.title": "Tax",
    "tax.text":
      "In the taxable account, 20.315% of a gain or dividend is withheld for you. Only the gain is taxed, never the money you put in. A loss later in the same year refunds tax on earlier sales. NISA pays none.",
    "tax.example": "On a gain of {{gain}}, {{tax}} is withheld.",
    "tax.exampleRefund": "This loss refunds {{tax}} that was withheld earlier in the year.",
    "tax.exampleNone": "No tax is withheld on this.",
  },
  ja: {
    about: "{{title}}とは",
    example: "あなたの場合",
    understood: "わかりました",
    "nav.title": "基準価額",
    "nav.text":
      "投資信託の1万口あたりの値段です。注文を締め切ったあと、1日1回、夜に決まります。そのため、注文する時点ではいくらで買えるかはわかりません。",
    "nav.example": "基準価額が{{nav}}なら、{{amount}}で約{{units}}買えます。",
    "units.title": "口数",
    "units.text":
      "投資信託は「口（くち）」というとても小さな単位に分かれているので、100円から買えます。持っている口数は日々変わらず、1口の価値が基準価額とともに動きます。",
    "units.example": "{{units}} × {{nav}} ÷ 10,000 = {{value}}",
    "nisa.title": "NISAの投資枠",
    "nisa.text":
      "NISAで得た利益には税金がかかりません。枠は2つあり、対象ファンドのつみたてに使う「つみたて投資枠」が年120万円、株式やそのほかの購入に使う「成長投資枠」が年240万円です。どちらを使うかはアプリが選びます。\n\n生涯の上限は1,800万円で、売った分は買ったときの金額で翌年に戻ります。",
    "nisa.example": "{{year}}年の{{frame}}は、あと{{left}}使えます。",
    tsumitate: "つみたて投資枠",
    growth: "成長投資枠",
    "trustFee.title": "信託報酬",
    "trustFee.text":
      "運用をまかせるための費用です。毎日少しずつ基準価額の中から引かれるので、請求が届いたり、現金が減ったりすることはありません。",
    "trustFee.example": "年{{percent}}なので、{{value}}あたり1年で約{{fee}}です。",
    "marketOrder.title": "成行注文",
    "marketOrder.text":
      "株数だけを決めて、市場で次についた値段で売買する方法です。いま見えている株価より少し高くなることも、安くなることもあります。取引時間外の注文は、市場が開くまで待ちます。",
    "marketOrder.example": "概算には、直近の株価（1株{{price}}）を使っています。",
    "settlement.title": "受渡日",
    "settlement.text":
      "値段が決まった数営業日後の、代金を実際にやりとりする日です。売ったお金はこの日から使えます。NISAの枠や税金がどの年の分になるかも、この日で決まります。",
    "settlement.example": "{{priced}}の値段で取引し、{{settled}}に受け渡します。",
    "unrealisedGain.title": "評価損益",
    "unrealisedGain.text":
      "いまの価値から、買ったときの金額を引いたものです。毎日動き、マイナスになることもあります。売るまでは、利益も損失も確定しません。",
    "unrealisedGain.example": "{{cost}}で買ったものが、いまは{{value}}です。",
    "buyingPower.title": "買付余力",
    "buyingPower.text":
      "いますぐ使える現金です。注文中のお金は、約定するか取り消すまで取り分けられます。売ったお金は受渡日に加わります。",
    "buyingPower.example": "いま使えるのは{{free}}です。",
    "buyingPower.held": "注文中のお金が{{amount}}あります。",
    "buyingPower.incoming": "受渡待ちのお金が{{amount}}あります。",
    "averageCost.title": "平均取得単価",
    "averageCost.text":
      "これまでに買った値段を、手数料も含めて平均したものです。いまの値段がこれより高ければプラス、低ければマイナスです。",
    "averageCost.exampleFund": "1万口あたり平均{{cost}}で買いました。いまの基準価額は{{price}}です。",
    "averageCost.exampleShare": "1株あたり平均{{cost}}で買いました。いまの株価は{{price}}です。",
    "riskLevel.title": "リスクの大きさ",
    "riskLevel.text":
      "値動きの幅を、1（おだやか）から5（大きい）で表します。幅が大きいほど、上がるときも下がるときも大きく動きます。1でも元本割れはありえます。",
    "riskLevel.example": "このファンドは5段階の{{level}}です。",
    "distribution.title": "分配金",
    "distribution.text":
      "ファンドの資産から支払われるお金です。同じ額だけ基準価額が下がるので、その分もうかるわけではありません。元本の払い戻しにあたる部分は非課税です。受け取るか、再投資するかを選べます。",
    "distribution.example": "{{gross}}のうち、{{special}}は元本の払い戻しです。",
    "tax.title": "税金",
    "tax.text":
      "課税口座では、利益や配当の20.315%が自動で差し引かれます。かかるのは利益だけで、元本にはかかりません。同じ年にあとで損失が出ると、売却益の税金は戻ります。NISAは非課税です。",
    "tax.example": "利益{{gain}}に対して、{{tax}}が差し引かれます。",
    "tax.exampleRefund": "この損失により、今年引かれた税金のうち{{tax}}が戻ります。",
    "tax.exampleNone": "この取引で差し引かれる税金はありません。",
  },
});
