import { z } from "zod";
import {
  CodeParams,
  CodeSchema,
  DaySchema,
  Done,
  InstantSchema,
  PageQuery,
  pageOf,
  RangeSchema,
} from "./common";
import { endpoint } from "./endpoint";
import { InstrumentSchema, PricePointSchema } from "./market";

export const MAX_FAVOURITES = 100;
export const DEFAULT_THRESHOLD_PCT = 5;

const FavouriteSchema = z.object({ code: CodeSchema, alertsOn: z.boolean(), addedAt: InstantSchema });

const ListedFavouriteSchema = InstrumentSchema.extend(FavouriteSchema.shape).extend({
  points: z.array(PricePointSchema).describe("Its chart, thinned; empty unless a range is asked for"),
});
export type Favourite = z.infer<typeof ListedFavouriteSchema>;

export const listFavourites = endpoint({
  method: "GET",
  path: "/favourites",
  access: "member",
  summary: "All favourites, newest first, with their charts on one range",
  query: z.object({ range: RangeSchema.optional() }),
  response: pageOf(ListedFavouriteSchema),
});

export const putFavourite = endpoint({
  method: "PUT",
  path: "/favourites/:code",
  access: "member",
  summary: "Star an instrument, or switch its alerts. They start off, and stay as they are if not given",
  params: CodeParams,
  body: z.object({ alertsOn: z.boolean().optional() }),
  response: FavouriteSchema,
});

export const removeFavourite = endpoint({
  method: "DELETE",
  path: "/favourites/:code",
  access: "member",
  summary: "Take the star off",
  params: CodeParams,
  response: Done,
});

export const PushPermissionSchema = z.enum(["granted", "denied", "undetermined"]);
export type PushPermission = z.infer<typeof PushPermissionSchema>;

const AlertSettingsSchema = z.object({
  thresholdPct: z.number(),
  pushGranted: z.boolean().describe("Whether one of the member's devices allows notifications"),
});

export const getAlertSettings = endpoint({
  method: "GET",
  path: "/alerts/settings",
  access: "member",
  summary: "The threshold for every favourite",
  response: AlertSettingsSchema,
});

export const putAlertSettings = endpoint({
  method: "PUT",
  path: "/alerts/settings",
  access: "member",
  summary: "Set the threshold: 0.1 to 50 percent, in steps of 0.1",
  body: z.object({ thresholdPct: z.number() }),
  response: AlertSettingsSchema,
});

export const registerPush = endpoint({
  method: "POST",
  path: "/push/register",
  access: "member",
  summary: "Say whether a device allows notifications. Anything but granted takes it off the list",
  body: z.object({ token: z.string().regex(/^[ -~]{1,512}$/), permission: PushPermissionSchema }),
  response: Done,
});

const alertFacts = {
  code: CodeSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  pctMove: z.number().describe("Below zero for a fall"),
};

export const AlertEventSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  ...alertFacts,
  sentAt: InstantSchema,
  tradingDate: DaySchema,
});

/** What the inbox says about an alert. */
export const AlertNoticeSchema = z.object({ kind: z.literal("price_alert"), ...alertFacts });
export type AlertNotice = z.infer<typeof AlertNoticeSchema>;

export const listAlerts = endpoint({
  method: "GET",
  path: "/alerts",
  access: "member",
  summary: "Price alerts sent, newest first",
  query: PageQuery,
  response: pageOf(AlertEventSchema),
});
