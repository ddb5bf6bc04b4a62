interface KnownShare {
  name: string;
  nameEn: string;
  aliases: string[];
  categories: string[];
  description: string;
  descriptionEn: string;
  prominence: number;
}

/** Code | name | English name | readings and nicknames | themes | what it does | the same in English. Model-labelled. */
const TABLE = `
7203|トヨタ自動車|Toyota Motor|とよたじどうしゃ トヨタ|cars|トヨタやレクサスの車を作る会社です。|Makes Toyota and Lexus cars.
7974|任天堂|Nintendo|にんてんどう スイッチ マリオ|games|ゲーム機と、マリオなどのゲームを作る会社です。|Makes game consoles and games such as Mario.
9432|NTT|NTT|にっぽんでんしんでんわ 日本電信電話 えぬてぃーてぃー ドコモ|it|ドコモの携帯電話や光回線を手がける通信会社です。|Runs Docomo's mobile network and fibre lines.
6758|ソニーグループ|Sony Group|ソニー プレイステーション プレステ|games electronics|ゲーム、音楽、映画、画像センサーの会社です。|Makes games, music, films and image sensors.
4661|オリエンタルランド|Oriental Land|ディズニー OLC|travel games|東京ディズニーリゾートを運営しています。|Runs Tokyo Disney Resort.
8306|三菱UFJフィナンシャル・グループ|Mitsubishi UFJ Financial|みつびしゆーえふじぇい MUFG|finance|三菱UFJ銀行を中心とする金融グループです。|The financial group around MUFG Bank.
9434|ソフトバンク|SoftBank Corp.|ワイモバイル|it|携帯電話とインターネットの通信会社です。|Runs mobile and internet services.
8267|イオン|Aeon|いおん|shopping|スーパーとショッピングモールを全国で運営しています。|Runs supermarkets and shopping malls.
9202|ANAホールディングス|ANA Holdings|全日空 ぜんにっくう 全日本空輸|travel|全日空とピーチを運航する航空グループです。|Flies All Nippon Airways and Peach.
9201|日本航空|Japan Airlines|にほんこうくう JAL じゃる 日航|travel|国内線と国際線を運航する航空会社です。|Flies domestic and international routes.
4755|楽天グループ|Rakuten Group|らくてん|it shopping|楽天市場、カード、携帯電話を手がけています。|Runs an online mall, cards and a mobile network.
4689|LINEヤフー|LY Corporation|らいんやふー Yahoo|it|LINEとYahoo! JAPANを運営しています。|Runs LINE and Yahoo! JAPAN.
9983|ファーストリテイリング|Fast Retailing|ユニクロ UNIQLO ジーユー ファストリ|shopping|ユニクロとジーユーの会社です。|Owns Uniqlo and GU.
8136|サンリオ|Sanrio|キティ|games|ハローキティなどのキャラクターの会社です。|Owns Hello Kitty and other characters.
9984|ソフトバンクグループ|SoftBank Group|SBG|it|世界のテクノロジー企業に投資する会社です。|Invests in technology companies.
9433|KDDI|KDDI|au けーでぃーでぃーあい|it|auの携帯電話を手がける通信会社です。|Runs the au mobile network.
4385|メルカリ|Mercari|フリマ|it shopping|フリマアプリのメルカリを運営しています。|Runs the Mercari marketplace app.
4751|サイバーエージェント|CyberAgent|アベマ ABEMA|it games|ネット広告、ABEMA、ゲームの会社です。|Runs online advertising, Abema and games.
6702|富士通|Fujitsu|ふじつう|it|企業や官公庁のシステムを作る会社です。|Builds systems for companies and government.
6701|日本電気|NEC|にっぽんでんき えぬいーしー|it|通信機器と社会のシステムを作る会社です。|Builds network equipment and public systems.
2371|カカクコム|Kakaku.com|価格コム 食べログ|it|価格.comと食べログを運営しています。|Runs price and restaurant review sites.
6098|リクルートホールディングス|Recruit Holdings|じゃらん Indeed|it services|求人、住まい、旅行の情報サービスの会社です。|Runs job, housing and booking sites.
7832|バンダイナムコホールディングス|Bandai Namco Holdings|バンナム ガンダム|games|おもちゃ、ゲーム、アニメの会社です。|Makes toys, games and animation.
9697|カプコン|Capcom|モンハン|games|モンスターハンターなどのゲーム会社です。|Makes games such as Monster Hunter.
9684|スクウェア・エニックス・ホールディングス|Square Enix Holdings|スクエニ ドラクエ|games|ドラゴンクエストなどのゲーム会社です。|Makes games such as Dragon Quest.
9766|コナミグループ|Konami Group|パワプロ|games|ゲームとスポーツクラブの会社です。|Makes games and runs sports clubs.
6460|セガサミーホールディングス|Sega Sammy Holdings|ソニック|games|ソニックなどのゲームと遊技機の会社です。|Makes games such as Sonic, and amusement machines.
9602|東宝|Toho|とうほう ゴジラ|games|映画と演劇を作り、映画館を運営しています。|Makes films and plays, and runs cinemas.
7867|タカラトミー|Tomy|トミカ リカちゃん|games|トミカやプラレールを作るおもちゃ会社です。|Makes toys such as Tomica and Plarail.
3656|KLab|KLab|くらぶ|games|スマートフォンのゲームを作る会社です。|Makes smartphone games.
9020|東日本旅客鉄道|East Japan Railway|JR東日本 ひがしにほんりょかくてつどう Suica|travel|東日本の鉄道とSuicaを運営しています。|Runs railways in eastern Japan, and Suica.
9022|東海旅客鉄道|Central Japan Railway|JR東海 とうかいりょかくてつどう 新幹線|travel|東海道新幹線を運行しています。|Runs the Tokaido Shinkansen.
9021|西日本旅客鉄道|West Japan Railway|JR西日本 にしにほんりょかくてつどう|travel|西日本の鉄道と山陽新幹線を運行しています。|Runs railways in western Japan.
9142|九州旅客鉄道|Kyushu Railway|JR九州 きゅうしゅうりょかくてつどう|travel|九州の鉄道、駅ビル、ホテルの会社です。|Runs railways, station malls and hotels in Kyushu.
9603|エイチ・アイ・エス|H.I.S.|HIS|travel|海外旅行に強い旅行会社です。|A travel agency known for trips abroad.
9616|共立メンテナンス|Kyoritsu Maintenance|きょうりつめんてなんす ドーミーイン|travel|ホテルのドーミーインと学生寮を運営しています。|Runs Dormy Inn hotels and student halls.
9204|スカイマーク|Skymark Airlines|すかいまーく|travel|国内線を運航する航空会社です。|Flies domestic routes.
3382|セブン&アイ・ホールディングス|Seven & i Holdings|セブンイレブン|shopping|セブン-イレブンを展開しています。|Runs 7-Eleven stores.
7453|良品計画|Ryohin Keikaku|りょうひんけいかく 無印良品 むじるし MUJI|shopping|無印良品の店を展開しています。|Runs Muji stores.
9843|ニトリホールディングス|Nitori Holdings|にとり|shopping|家具と生活用品の店を展開しています。|Sells furniture and household goods.
7532|パン・パシフィック・インターナショナルホールディングス|Pan Pacific International|ドンキ ドンキホーテ PPIH|shopping|ドン・キホーテを展開しています。|Runs Don Quijote discount stores.
3092|ZOZO|ZOZO|ゾゾタウン|shopping it|ファッション通販のZOZOTOWNを運営しています。|Runs the Zozotown fashion site.
9831|ヤマダホールディングス|Yamada Holdings|ヤマダ電機 ヤマダデンキ|shopping|家電量販店のヤマダデンキを展開しています。|Runs Yamada electronics stores.
3099|三越伊勢丹ホールディングス|Isetan Mitsukoshi Holdings|みつこしいせたん|shopping|三越と伊勢丹の百貨店を運営しています。|Runs Mitsukoshi and Isetan department stores.
2702|日本マクドナルドホールディングス|McDonald's Japan|にほんまくどなるど マック マクド|food|日本のマクドナルドを運営しています。|Runs McDonald's in Japan.
2802|味の素|Ajinomoto|あじのもと|food|調味料と冷凍食品の会社です。|Makes seasonings and frozen food.
2502|アサヒグループホールディングス|Asahi Group Holdings|アサヒビール|food|ビールと飲料の会社です。|Makes beer and soft drinks.
2503|キリンホールディングス|Kirin Holdings|キリンビール|food|ビール、飲料、医薬品の会社です。|Makes beer, soft drinks and medicines.
2897|日清食品ホールディングス|Nissin Foods Holdings|にっしんしょくひん カップヌードル|food|カップヌードルを作る会社です。|Makes Cup Noodles.
2811|カゴメ|Kagome|ケチャップ|food|トマト製品と野菜ジュースの会社です。|Makes tomato products and vegetable juice.
3197|すかいらーくホールディングス|Skylark Holdings|ガスト|food|ガストなどのレストランを展開しています。|Runs Gusto and other restaurants.
2914|日本たばこ産業|Japan Tobacco|にほんたばこさんぎょう JT|food|たばこと加工食品の会社です。|Makes tobacco and processed food.
7267|本田技研工業|Honda Motor|ほんだぎけんこうぎょう ホンダ|cars|バイクと車を作る会社です。|Makes motorcycles and cars.
7201|日産自動車|Nissan Motor|にっさんじどうしゃ|cars|日産の車を作る会社です。|Makes Nissan cars.
7211|三菱自動車工業|Mitsubishi Motors|みつびしじどうしゃ|cars|SUVや軽自動車を作る会社です。|Makes SUVs and small cars.
7269|スズキ|Suzuki Motor|すずき|cars|軽自動車とバイクを作る会社です。|Makes small cars and motorcycles.
5108|ブリヂストン|Bridgestone|ブリジストン|cars|タイヤを作る会社です。|Makes tyres.
6501|日立製作所|Hitachi|ひたちせいさくしょ|electronics it|電力、鉄道、ITのシステムを作る会社です。|Builds power, rail and IT systems.
6752|パナソニック ホールディングス|Panasonic Holdings|ぱなそにっく|electronics|家電と車の電池を作る会社です。|Makes home appliances and car batteries.
7751|キヤノン|Canon|きやのん|electronics|カメラとプリンターを作る会社です。|Makes cameras and printers.
8035|東京エレクトロン|Tokyo Electron|とうきょうえれくとろん 東エレ|electronics|半導体を作るための装置の会社です。|Makes the machines that make chips.
6861|キーエンス|Keyence|きーえんす|electronics|工場で使うセンサーの会社です。|Makes sensors for factories.
285A|キオクシアホールディングス|Kioxia Holdings|きおくしあ|electronics|フラッシュメモリーを作る会社です。|Makes flash memory.
4502|武田薬品工業|Takeda Pharmaceutical|たけだやくひんこうぎょう|health|病院で使う薬を作る会社です。|Makes prescription medicines.
4452|花王|Kao|かおう|health|洗剤、化粧品、日用品の会社です。|Makes detergents, cosmetics and toiletries.
4911|資生堂|Shiseido|しせいどう|health|化粧品の会社です。|Makes cosmetics.
8316|三井住友フィナンシャルグループ|Sumitomo Mitsui Financial|みついすみとも SMBC|finance|三井住友銀行を中心とする金融グループです。|The financial group around SMBC.
8410|セブン銀行|Seven Bank|せぶんぎんこう|finance|コンビニのATMを運営する銀行です。|A bank that runs convenience-store ATMs.
8591|オリックス|Orix|おりっくす|finance|リース、保険、不動産の会社です。|Works in leasing, insurance and property.
8766|東京海上ホールディングス|Tokio Marine Holdings|とうきょうかいじょう|finance|損害保険と生命保険の会社です。|Sells property and life insurance.
9501|東京電力ホールディングス|Tokyo Electric Power|とうきょうでんりょく 東電 TEPCO|energy|首都圏に電気を届ける会社です。|Supplies electricity around Tokyo.
5020|ENEOSホールディングス|Eneos Holdings|エネオス|energy|石油を精製し、給油所を展開しています。|Refines oil and runs filling stations.
9531|東京瓦斯|Tokyo Gas|東京ガス とうきょうがす|energy|首都圏に都市ガスを届ける会社です。|Supplies gas around Tokyo.
1928|積水ハウス|Sekisui House|せきすいはうす|housing|住宅を建てる会社です。|Builds houses.
8801|三井不動産|Mitsui Fudosan|みついふどうさん ららぽーと|housing|オフィス、商業施設、住宅を開発しています。|Develops offices, malls and homes.
8058|三菱商事|Mitsubishi Corporation|みつびししょうじ|industry|資源から食品まで扱う総合商社です。|Trades in everything from energy to food.
7011|三菱重工業|Mitsubishi Heavy Industries|みつびしじゅうこうぎょう|industry|発電設備、航空機の部品、ロケットの会社です。|Builds power plants, aircraft parts and rockets.
4005|住友化学|Sumitomo Chemical|すみともかがく|industry|樹脂、農薬、電子材料を作る会社です。|Makes plastics, crop chemicals and electronic materials.
9064|ヤマトホールディングス|Yamato Holdings|クロネコ 宅急便|services|宅急便を運ぶ会社です。|Delivers parcels.
6178|日本郵政|Japan Post Holdings|にっぽんゆうせい 郵便局|services|郵便局を運営するグループです。|Runs Japan's post offices.`;

/** Above every size class of the exchange, and in the table's order. */
const TOP_PROMINENCE = 200;

/** What the exchange's list does not say about the companies that a beginner knows. */
export const KNOWN_SHARES: ReadonlyMap<string, KnownShare> = new Map(
  TABLE.trim()
    .split("\n")
    .map((line, index) => {
      const [
        code = "",
        name = "",
        nameEn = "",
        aliases = "",
        themes = "",
        description = "",
        descriptionEn = "",
      ] = line.split("|");
      const lists = { aliases: aliases.split(" "), categories: themes.split(" ") };
      return [
        code,
        { name, nameEn, ...lists, description, descriptionEn, prominence: TOP_PROMINENCE - index },
      ];
    }),
);
