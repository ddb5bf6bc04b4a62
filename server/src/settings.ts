import { z } from "zod";

const SettingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default(".data/server"),
  DATABASE_URL: z.string().optional(),
  OPERATOR_TOKEN: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  PRACTICE_NOW: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});
export type Settings = z.infer<typeof SettingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  return SettingsSchema.parse(environment);
}
