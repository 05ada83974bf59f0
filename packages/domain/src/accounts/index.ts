import { z } from 'zod';
import { cleanFigures } from '../core';
import { rule } from '../messages';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

/** The form in which usernames are stored and compared. Changing it would lock members out. */
export function usernameKey(typed: string): string {
  return cleanFigures(
    cleanFigures(typed)
      .toLowerCase()
      .replace(/[\u200C\u200D]/g, '')
      .replace(/\u2019/g, "'"),
  );
}

/** A username at sign-in, where any text is worth looking up. */
export const typedUsername = z.string().overwrite(usernameKey).min(1).max(100);

/** Letters of any script, and the signs found in names, email addresses and phone numbers. */
export const newUsername = typedUsername
  .min(3)
  .regex(/^[\p{L}\p{M}\p{N} ._@+'-]+$/u, { error: rule('accounts.usernameSigns') });

/** Keyboards differ in how they compose a letter, so a password is normalised. Nothing else is changed. */
export const typedPassword = z.string().normalize('NFKC').min(1).max(MAX_PASSWORD_LENGTH);
export const newPassword = typedPassword.min(MIN_PASSWORD_LENGTH);

export const signInForm = z.object({ username: typedUsername, password: typedPassword });

export const signUpForm = z
  .object({
    username: newUsername,
    password: newPassword,
    terms: z
      .string({ error: rule('accounts.termsNeeded') })
      .max(20)
      .refine((ticked) => !/^(|false|off|0)$/.test(ticked), {
        error: rule('accounts.termsNeeded'),
      }),
  })
  .refine(({ username, password }) => usernameKey(password) !== username, {
    path: ['password'],
    error: rule('accounts.passwordIsUsername'),
  });

/** A recovery code without its case, spaces and dashes, and with look-alike letters read as digits. */
export function recoveryCodeKey(typed: string): string {
  return cleanFigures(typed).toUpperCase().replace(/[ -]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export const recoveryForm = z.object({
  username: typedUsername,
  code: z.string().overwrite(recoveryCodeKey).min(1).max(40),
  password: newPassword,
});

export const resetForm = z.object({ password: newPassword });

export const passwordChange = z.object({ currentPassword: typedPassword, newPassword });
export type PasswordChange = z.output<typeof passwordChange>;

export const passwordCheck = z.object({ password: typedPassword });

export const accountSummary = z.object({ username: z.string().nullable(), recoveryCodesLeft: z.int() });
export type AccountSummary = z.output<typeof accountSummary>;

export const recoveryCodes = z.object({ codes: z.array(z.string()) });
export type RecoveryCodes = z.output<typeof recoveryCodes>;
