export class Disagreement extends Error {}

export const asJson = (value: unknown) =>
  JSON.stringify(value, (_key, part) => (typeof part === "bigint" ? Number(part) : part));

const fieldsOf = (record, keys: string[]) =>
  asJson(Object.fromEntries(keys.map((key) => [key, record[key]])));

export function mustHold(what: string, record, predicted) {
  const found = fieldsOf(record, Object.keys(predicted));
  if (found !== asJson(predicted))
    throw new Disagreement(`${what}:\n  server ${found}\n  model  ${asJson(predicted)}`);
}

/** Each prediction is met by a record of its own, in any order, and no record is left over. */
export function mustList(what: string, records, predictions) {
  const shapes = [...new Set<string>(predictions.map((each) => Object.keys(each).join()))].map((s) =>
    s.split(","),
  );
  const unmet = new Map<string, number>();
  for (const text of predictions.map(asJson)) unmet.set(text, (unmet.get(text) ?? 0) + 1);
  const strays = records.filter((record) => {
    const text = shapes.map((keys) => fieldsOf(record, keys)).find((text) => unmet.get(text));
    if (text) unmet.set(text, unmet.get(text)! - 1);
    return !text;
  });
  const missing = [...unmet].filter(([, count]) => count > 0).map(([text]) => text);
  if (strays.length + missing.length === 0) return;
  const lines = [
    ...strays
      .slice(0, 4)
      .map(
        (record) => `  server ${shapes[0] ? fieldsOf(record, [...new Set(shapes.flat())]) : asJson(record)}`,
      ),
    ...missing.slice(0, 4).map((text) => `  model  ${text}`),
  ];
  throw new Disagreement([`${what}:`, ...lines].join("\n"));
}
