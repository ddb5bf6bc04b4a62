import { join, resolve } from "node:path";
import { z } from "zod";
import { DATA_HOME } from "./paths";

const MIN_OPERATOR_TOKEN_LENGTH = 16;

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|::1)$/.test(host);
}

const Count = z.coerce.number("use a whole number").int("use a whole number").min(1);

const SettingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number("use a number from 0 to 65535").int().min(0).max(65535).default(8787),
    DATA_DIR: z
      .string()
      .transform((path) => resolve(path))
      .default(join(DATA_HOME, "server")),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "use a URL that starts with postgres://")
      .optional(),
    DATABASE_CONNECTIONS: Count.min(4).default(16),
    SERVER_KEY: z.string().optional(),
    OPERATOR_TOKEN: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    PRACTICE_NOW: z.iso
      .datetime({ offset: true, error: "use an instant such as 2027-01-08T10:00:00+09:00" })
      .transform(Date.parse)
      .optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY: z.string().optional(),
    MEMBER_REQUESTS_PER_MINUTE: Count.default(6_000),
    VISITOR_REQUESTS_PER_MINUTE: Count.default(12_000),
    POSTS_PER_HOUR: Count.default(300),
    FOLLOWS_PER_HOUR: Count.default(300),
    REPORTS_PER_HOUR: Count.default(100),
    MAX_SOCKETS: Count.default(20_000),
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  })
  .refine((settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
    path: ["TLS_CERT_FILE"],
    error: "set it together with TLS_KEY_FILE",
  })
  .refine(
    ({ OPERATOR_TOKEN, HOST, TRUSTED_PROXY }) =>
      !OPERATOR_TOKEN ||
      OPERATOR_TOKEN.length >= MIN_OPERATOR_TOKEN_LENGTH ||
      (isLoopback(HOST) && !TRUSTED_PROXY),
    {
      path: ["OPERATOR_TOKEN"],
      error: `others can reach this server, so use at least ${MIN_OPERATOR_TOKEN_LENGTH} random characters`,
    },
  );
export type Settings = z.infer<typeof SettingsSchema>;

/** A setting left empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = SettingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `Check the setting ${path}: ${message}`).join("\n"),
  );
}
