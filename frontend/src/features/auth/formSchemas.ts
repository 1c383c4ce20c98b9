import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LEVELS, MAX_PLAYER_NAME_LENGTH, ROLES, type Level, type Role } from '@/constants/players';

const MIN_NAME_LENGTH = 2;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_REFERRAL_CODE_LENGTH = 20;

export interface SignInValues {
  email: string;
  password: string;
}

export interface SignUpValues extends SignInValues {
  displayName: string;
  level: Level;
  role: Role;
  referralCode: string;
}

export interface ResetValues {
  code: string;
  password: string;
}

export type FormSchema<Values> = z.ZodType<Values, Values>;

/** Accepts any script. The server makes the strict check. */
function createEmailSchema(t: TFunction): FormSchema<string> {
  return z.string().trim().toLowerCase().regex(z.regexes.unicodeEmail, t('auth.invalid.email'));
}

function createNewPasswordSchema(t: TFunction): FormSchema<string> {
  const message = t('auth.invalid.password');
  return z.string().min(MIN_PASSWORD_LENGTH, message).max(MAX_PASSWORD_LENGTH, message);
}

export function createDisplayNameSchema(t: TFunction): FormSchema<string> {
  const message = t('auth.invalid.displayName');
  return z.string().trim().min(MIN_NAME_LENGTH, message).max(MAX_PLAYER_NAME_LENGTH, message);
}

export function createSignInSchema(t: TFunction): FormSchema<SignInValues> {
  return z.object({ email: createEmailSchema(t), password: z.string().min(1, t('auth.missingPassword')) });
}

export function createSignUpSchema(t: TFunction): FormSchema<SignUpValues> {
  return z.object({
    displayName: createDisplayNameSchema(t),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
    level: z.enum(LEVELS),
    role: z.enum(ROLES),
    referralCode: z.string().trim().max(MAX_REFERRAL_CODE_LENGTH, t('auth.invalid.referralCode')),
  });
}

export function createCodeRequestSchema(t: TFunction): FormSchema<{ email: string }> {
  return z.object({ email: createEmailSchema(t) });
}

export function createResetSchema(t: TFunction): FormSchema<ResetValues> {
  return z.object({
    code: z
      .string()
      .overwrite((code) => code.replace(/\s/g, ''))
      .regex(/^\d{6}$/, t('auth.invalid.code')),
    password: createNewPasswordSchema(t),
  });
}
