import * as z from 'zod/mini';
import { MUTABLE_KINDS } from '../notificationKinds.js';
import { email, newPassword, typedEmail, typedPassword } from './accounts.js';
import { listOf, optionalText, text, tidied } from './fields.js';

// A code is printed in two groups, and gets pasted with the space between them.
const code = tidied(
  (value) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value),
  z.string().check(z.regex(/^\d{8}$/, 'Give the 8 digits of the code.')),
);

// An account that signs in only through a provider has no password to give.
const presentPassword = z.optional(typedPassword);

export const ownDetailsSchema = z.object({ name: text(100), phone: optionalText(40) });

export const userChangesSchema = z.partial(
  z.extend(ownDetailsSchema, {
    mutedKinds: listOf(z.enum(MUTABLE_KINDS), 50).check(z.overwrite((kinds) => [...new Set(kinds)])),
    pushToken: optionalText(600),
  }),
);

export const emailChangeSchema = z.object({ email, password: presentPassword });

export const emailConfirmationSchema = z.object({ code });

export const passwordChangeSchema = z.object({ password: presentPassword, newPassword });

export const resetRequestSchema = z.object({ email });

export const passwordResetSchema = z.object({ email: typedEmail, code, password: newPassword });

export const identityProofSchema = z.object({ password: presentPassword });

export const socialStartSchema = z.object({ returnTo: z.enum(['web', 'app']) });

export const socialSignInSchema = z.object({ verifier: text(128), callbackQuery: text(8000) });
