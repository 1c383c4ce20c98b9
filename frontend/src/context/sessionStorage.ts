import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { LEVELS, ROLES } from '@/constants/players';
import { LANGUAGES } from '@/locales/options';
import { loadStoredValue } from '@/utils/loadStoredValue';

export const SESSION_KEY = 'pitchoun.session';
const FORMAT_VERSION = 1;

const profileSchema: z.ZodType<Schemas['Profile']> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  level: z.enum(LEVELS),
  role: z.enum(ROLES),
  style: z.string(),
  locale: z.enum(LANGUAGES),
  discoverable: z.boolean(),
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
  referralCode: z.string(),
  referralUrl: z.string(),
  referredBy: z.string().nullable(),
  createdAt: z.string(),
  notificationPreferences: z.object({
    reminders: z.boolean(),
    invitations: z.boolean(),
    feedback: z.boolean(),
    reminderLeadMin: z.number(),
  }),
});

const storedSessionSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  session: z.object({ token: z.string(), profile: profileSchema }),
});

export async function loadSession(): Promise<Schemas['Session'] | null> {
  return (await loadStoredValue(SESSION_KEY, storedSessionSchema))?.session ?? null;
}

export function saveSession(session: Schemas['Session'] | null): Promise<void> {
  return session
    ? AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, session }))
    : AsyncStorage.removeItem(SESSION_KEY);
}
