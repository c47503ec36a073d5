import { z } from 'zod';
import { LIMITS } from '../fields/limits';
import { requiredText } from '../fields/text';

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** A sign-in lasts this long after its last use. */
export const SESSION_MS = 180 * 24 * 60 * 60 * 1000;

const email = requiredText('Email', LIMITS.email)
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as name@example.org.'));

const typedPassword = z
  .string('Password is required.')
  .max(LIMITS.maxPassword, `Password can have at most ${LIMITS.maxPassword} characters.`);

const newPassword = typedPassword.min(
  LIMITS.minPassword,
  `Password needs at least ${LIMITS.minPassword} characters.`,
);

export const signUpFields = z.object({
  email,
  password: newPassword,
  displayName: requiredText('Name', LIMITS.name),
});
export const signInFields = z.object({
  email,
  password: typedPassword.min(1, 'Password is required.'),
});
export const nameFields = signUpFields.pick({ displayName: true });
/** What a caller may name a request by, so that a repeat of it has no further effect. */
export const repeatable = z.object({
  requestId: requiredText('requestId', LIMITS.name).optional(),
});
export const forgotFields = repeatable.extend({ email });
export const resetFields = z.object({
  email,
  code: requiredText('Code', LIMITS.name),
  password: newPassword,
});

export type SignUpFields = z.input<typeof signUpFields>;
export type SignInFields = z.input<typeof signInFields>;
export type ResetFields = z.input<typeof resetFields>;
