import { z } from "zod";
import { yearOf, type Day } from "../calendar/day";
import type { RefusalCode } from "../refusal";
import { textProblem, tidyLine } from "../text/characters";
import { readDate } from "../text/date";
import { readKana, readPhone, readPostcode } from "./contact";

const ADULT_AGE = 18;
const OLDEST_AGE = 120;
const MAX_NAME_CHARACTERS = 50;
const MAX_ADDRESS_CHARACTERS = 120;

export const OCCUPATIONS = [
  "employee",
  "public_servant",
  "self_employed",
  "part_time",
  "homemaker",
  "student",
  "not_working",
  "other",
] as const;
export const EXPERIENCES = ["none", "under_1_year", "1_to_3_years", "over_3_years"] as const;

/** A complete application, as it is stored. */
export const AnswersSchema = z.object({
  familyName: z.string(),
  givenName: z.string(),
  familyKana: z.string(),
  givenKana: z.string(),
  birthDate: z.string(),
  postcode: z.string(),
  address: z.string(),
  building: z.string(),
  phone: z.string(),
  occupation: z.enum(OCCUPATIONS),
  experience: z.enum(EXPERIENCES),
  wantsNisa: z.boolean(),
});
export type Answers = z.infer<typeof AnswersSchema>;

/** The steps in order, each with the answers that it saves. */
export const STEP_FIELDS = {
  name: ["familyName", "givenName"],
  kana: ["familyKana", "givenKana"],
  birthDate: ["birthDate"],
  address: ["postcode", "address", "building"],
  phone: ["phone"],
  occupation: ["occupation"],
  experience: ["experience"],
  photo: [],
  nisa: ["wantsNisa"],
} as const satisfies Record<string, readonly (keyof Answers)[]>;
export type Step = keyof typeof STEP_FIELDS;
export const STEPS = Object.keys(STEP_FIELDS) as Step[];

export function firstOpenStep(answers: Partial<Answers>, hasPhoto: boolean): Step | undefined {
  return STEPS.find((step) =>
    step === "photo" ? !hasPhoto : STEP_FIELDS[step].some((field) => answers[field] === undefined),
  );
}

/** Someone born on 29 February is a year older on 1 March. */
function ageOn(today: Day, birthDate: Day): number {
  return yearOf(today) - yearOf(birthDate) - (today.slice(5) < birthDate.slice(5) ? 1 : 0);
}

function readWith(read: (typed: string) => string | null, code: RefusalCode): z.ZodType<string, string> {
  return z.string(code).transform(read).pipe(z.string(code));
}

// A legal name or address is only trimmed: normalising would change some kanji.
const lineOf = (maxCharacters: number) => (typed: string) =>
  textProblem(typed, maxCharacters) ? null : tidyLine(typed);

type AnswerRules = z.ZodObject<{ [Field in keyof Answers]: z.ZodType<Answers[Field], Answers[Field]> }>;

/** Reads answers as people type them, for the form and the server alike. Each message is a refusal code. */
export function answerRules(today: Day): AnswerRules {
  const name = readWith(lineOf(MAX_NAME_CHARACTERS), "legal_name_invalid");
  const kana = readWith((typed) => lineOf(2 * MAX_NAME_CHARACTERS)(typed) && readKana(typed), "kana_invalid");
  return z.object({
    familyName: name,
    givenName: name,
    familyKana: kana,
    givenKana: kana,
    birthDate: readWith((typed) => {
      const day = readDate(typed);
      return day && day <= today && ageOn(today, day) <= OLDEST_AGE ? day : null;
    }, "birth_date_invalid").pipe(z.string().refine((day) => ageOn(today, day) >= ADULT_AGE, "under_age")),
    postcode: readWith(readPostcode, "postcode_invalid"),
    address: readWith(lineOf(MAX_ADDRESS_CHARACTERS), "address_invalid"),
    building: readWith(
      (typed) => (tidyLine(typed) === "" ? "" : lineOf(MAX_ADDRESS_CHARACTERS)(typed)),
      "building_too_long",
    ),
    phone: readWith(readPhone, "phone_invalid"),
    occupation: z.enum(OCCUPATIONS, "choice_required"),
    experience: z.enum(EXPERIENCES, "choice_required"),
    wantsNisa: z.boolean("choice_required"),
  });
}
