import fc from "fast-check";

const NUMBERS = [0, -1, 1, 0.1, 1e-9, 99, 100, 2 ** 31, 1e12, 1e15, 2 ** 53 - 1, 1e21, 1e308, -1e308];
const DAYS = [
  "1900-01-01",
  "1999-12-31",
  "2027-01-01",
  "2027-01-08",
  "2027-01-09",
  "2028-02-29",
  "2100-03-01",
  "2199-12-31",
];
const TEXTS = [
  ...[
    "",
    " ",
    "\n",
    "%",
    "_",
    "\\",
    "'",
    '"',
    "{}",
    "a,b",
    "-1",
    "1e9",
    "0",
    "9".repeat(15),
    "9".repeat(30),
    "0:0",
    "null",
  ],
  ...[
    "__proto__",
    "constructor",
    "<script>",
    "\u202e",
    "\0",
    "\ud800",
    "𠮷",
    "１万円",
    "ﷺ".repeat(50),
    "F1",
    "f1",
    "7203",
  ],
  ...[
    `a${"\u0301".repeat(900)}`,
    "あ".repeat(1000),
    "2027-02-30",
    "0000-01-01",
    "00000000-0000-0000-0000-000000000000",
  ],
];

const junk = fc.oneof(
  fc.constantFrom(...NUMBERS, ...TEXTS, null, true, [], {}, [null], undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly values that fit a JSON Schema and lie at its edges, since those get past validation to the handler. */
function fitting(schema, ids: string[]): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, ids)));
  if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties)
    return fc.record(
      mapFields(schema, (field) => fitting(field, ids)),
      { requiredKeys: schema.required ?? [] },
    );
  if (schema.items) return fc.array(fitting(schema.items, ids), { maxLength: 4 });
  if (schema.format === "uuid") return fc.oneof(fc.uuid(), fc.constantFrom(...ids));
  if (schema.format === "date") return fc.constantFrom(...DAYS);
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "null") return fc.constant(null);
  if (schema.type === "string")
    return fc.oneof(fc.constantFrom(...TEXTS, ...ids), fc.string({ unit: "binary" }), ...patterned(schema));
  const { minimum = -Infinity, maximum = Infinity } = schema;
  const edges = [minimum, maximum, ...NUMBERS].filter(
    (n) => Number.isFinite(n) && n >= minimum && n <= maximum,
  );
  return fc.constantFrom(...edges);
}

function patterned({ pattern, format }) {
  return pattern && !format ? [fc.stringMatching(new RegExp(pattern))] : [];
}

function mapFields(schema, change) {
  return Object.fromEntries(Object.entries(schema.properties).map(([name, field]) => [name, change(field)]));
}

/** Changes to one field of a request's part, as `[part, field, value]`. */
export function changesTo(part: string, schema, ids: string[]): fc.Arbitrary<[string, string, unknown]>[] {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.flatMap((choice) => changesTo(part, choice, ids));
  return Object.entries(schema.properties ?? {}).map(([name, field]) =>
    fc.tuple(
      fc.constant(part),
      fc.constant(name),
      fc.oneof({ arbitrary: fitting(field, ids), weight: 4 }, { arbitrary: junk, weight: 1 }),
    ),
  );
}

/** A file with a stretch of it replaced. */
export function spoiled(file: string) {
  const place = fc.nat(file.length);
  return fc
    .tuple(place, fc.nat(10), fc.constantFrom(...TEXTS, ...DAYS, ...NUMBERS.map(String)))
    .map(([start, length, text]) => file.slice(0, start) + text + file.slice(start + length));
}
