import { z } from "zod";

import { LIMITS } from "@/domain/limits";

import { idSchema, timeOfDaySchema, timestampSchema } from "./fields";
import { leadDaysSchema } from "./reminder";

export const FREE_ACCENTS = ["blue", "green", "teal", "purple", "terracotta"] as const;
export const PREMIUM_ACCENTS = ["rose", "bronze", "graphite"] as const;
export const ACCENTS = [...FREE_ACCENTS, ...PREMIUM_ACCENTS] as const;
/** Every value but `none` requires Premium. */
export const BIRD_OUTFITS = ["none", "salakot", "sampaguita", "sunglasses"] as const;

export const preferencesSchema = z.object({
  displayName: z.string().max(LIMITS.nameLength).default(""),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  accent: z.enum(ACCENTS).default("blue"),
  birdOutfit: z.enum(BIRD_OUTFITS).default("none"),
  hapticsOn: z.boolean().default(true),
  language: z.enum(["system", "en", "fil"]).default("system"),
  reminderTime: timeOfDaySchema.default("09:00"),
  reminderLeadDays: leadDaysSchema.default(2),
  quietHours: z.object({ start: timeOfDaySchema, end: timeOfDaySchema }).optional(),
  hideAlertAmounts: z.boolean().default(false),
});

/** Fields that only Cloud Functions write. */
export const userServerShape = {
  email: z.string().optional(),
  createdAt: timestampSchema.optional(),
  isPremium: z.boolean().optional(),
  premiumSince: timestampSchema.optional(),
  referralCode: z.string().optional(),
  referredByCode: z.string().optional(),
};

/** `users/{uid}`. Either the app or the server may create it, so every field has a default. */
export const userProfileSchema = preferencesSchema.extend({
  id: idSchema,
  updatedAt: timestampSchema.default(0),
  revisionId: idSchema.default("0"),
  ...userServerShape,
});

export type UserProfile = z.infer<typeof userProfileSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type Accent = (typeof ACCENTS)[number];
export type BirdOutfit = (typeof BIRD_OUTFITS)[number];
