import { quoted, refuseLine, type Cell } from "./table";

/** One way of writing values, such as day before month. Null if the text is not written that way. */
export type Convention<Value> = (text: string) => Value | null;

const MAX_VALUE_LENGTH = 60;

/** Reads a column by the convention that fits every cell. If two fit and they disagree, the file is refused. */
export function readColumn<Value extends string | number>(
  cells: Cell[],
  conventions: Convention<Value>[],
  { noun, example }: { noun: string; example: string },
): Value[] {
  let fitting = conventions.map((read) => ({ read, values: [] as Value[] }));
  for (const { line, text } of cells) {
    if (text === "") refuseLine(line, `${noun} is missing`);
    fitting = fitting.filter(({ read, values }) => {
      const value = text.length > MAX_VALUE_LENGTH ? null : read(text);
      if (value !== null) values.push(value);
      return value !== null;
    });
    if (fitting.length > 0) continue;
    const fitsAlone = text.length <= MAX_VALUE_LENGTH && conventions.some((read) => read(text) !== null);
    const cause = fitsAlone ? "is not written like the rows above it" : `is not ${noun}`;
    refuseLine(line, `${quoted(text)} ${cause}; write it like ${example}`);
  }
  const { values } = fitting[0]!;
  for (const rival of fitting.slice(1)) {
    const index = values.findIndex((value, position) => value !== rival.values[position]);
    if (index < 0) continue;
    const { line, text } = cells[index]!;
    refuseLine(
      line,
      `${quoted(text)} could be ${values[index]} or ${rival.values[index]}; write it like ${example}`,
    );
  }
  return values;
}
