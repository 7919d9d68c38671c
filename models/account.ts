import {z} from 'zod';
import {LANGUAGES} from './language';
import {
  MAX_EMAIL_LENGTH,
  MAX_INSTITUTION_LENGTH,
  MAX_JUSTIFICATION_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_JUSTIFICATION_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
} from './limits';
import {regionCodeSchema} from './region';
import {ROLES} from './roles';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)
  .normalize();
const languageSchema = z.enum(LANGUAGES);

export const signUpBodySchema = z.strictObject({
  email: emailSchema,
  password: newPasswordSchema,
  language: languageSchema.default('en'),
});

export type SignUpBody = z.infer<typeof signUpBodySchema>;

export const loginBodySchema = z.strictObject({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH).normalize(),
});

export type Credentials = z.infer<typeof loginBodySchema>;

export const resetBodySchema = z.strictObject({email: emailSchema});

export const resetConfirmationBodySchema = z.strictObject({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
      `must be ${RESET_CODE_LENGTH} digits`,
    ),
  password: newPasswordSchema,
});

export type ResetConfirmation = z.infer<typeof resetConfirmationBodySchema>;

/** The body of `PATCH /me`. */
export const preferencesBodySchema = z.strictObject({
  language: languageSchema.optional(),
  homeRegion: regionCodeSchema.nullable().optional(),
});

export type Preferences = z.infer<typeof preferencesBodySchema>;

export const scientistRequestBodySchema = z.strictObject({
  institution: z.string().trim().min(1).max(MAX_INSTITUTION_LENGTH),
  justification: z
    .string()
    .trim()
    .min(MIN_JUSTIFICATION_LENGTH)
    .max(MAX_JUSTIFICATION_LENGTH),
});

export type ScientistRequestBody = z.infer<typeof scientistRequestBodySchema>;

export const userSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  language: languageSchema,
  homeRegion: z.string().nullable(),
  createdAt: z.string(),
});

export type User = z.infer<typeof userSchema>;

/** The response of `POST /scientist-requests` and of an admin's decision. */
export const scientistRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  institution: z.string(),
  justification: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});

export type ScientistRequest = z.infer<typeof scientistRequestSchema>;

const pendingRequestSchema = scientistRequestSchema.extend({email: z.string()});

export type PendingRequest = z.infer<typeof pendingRequestSchema>;

/** The response of `GET /admin/requests`. */
export const pendingRequestListSchema = z.object({
  items: z.array(pendingRequestSchema),
});

/** The response of sign-up and login. */
export const authenticationSchema = z.object({
  token: z.string().min(1),
  user: userSchema,
});

export type Authentication = z.infer<typeof authenticationSchema>;

/** The response of `GET /me` and `PATCH /me`. `scientistRequest` is the latest. */
export const profileSchema = z.object({
  user: userSchema,
  scientistRequest: scientistRequestSchema.nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
