const UNSEEN = /[\p{Cf}\p{Variation_Selector}\u115f\u1160\u2800\u3164]/gu;
const LOOK_ALIKES: Record<string, string> = Object.fromEntries(
  "аa еe оo рp сc хx уy іi тt мm кk ιi οo εe αa νn τt ıi ⅼl".split(" ").map((pair) => [...pair]),
);

/** One spelling whatever the width, case and kana, without the look-alikes and spacing used to dodge a filter. */
export function plainForm(text: string): string {
  return (
    text
      .normalize("NFKC")
      .toLowerCase()
      .replace(UNSEEN, "")
      .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60))
      .normalize("NFD")
      .replace(/[\u0300-\u036f]/g, "")
      .normalize("NFC")
      .replace(/[\u0131\u0370-\u04ff]/g, (letter) => LOOK_ALIKES[letter] ?? letter)
      .replace(/[‘’]/g, "'")
      // One letter to a line, then "l i n e" and "t.e.l.e.g.r.a.m".
      .replace(/(?<=^.)\n(?=.$)/gmu, "")
      .replace(/(?<![a-z'])(?:[a-z][^\p{L}\p{N}\n']{1,3}){2,}[a-z](?![a-z'])/gu, (run) =>
        run.replace(/[^a-z]/g, ""),
      )
      .replace(/[\p{So}\p{Sk}*_~|・]+/gu, " ")
      .replace(/[^\S\n]+/g, " ")
      // Japanese needs no spaces, so those beside it mean nothing.
      .replace(
        /(?<=[\u3000-\u9fff])[ ./-]+(?=[\u3000-\u9fff])| (?=[\u3000-\u9fff])|(?<=[\u3000-\u9fff]) /g,
        "",
      )
      .replace(/(?<![a-z])l[1!l|]ne(?![a-z])/g, "line")
  );
}
