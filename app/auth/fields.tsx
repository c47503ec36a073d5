import type { ComponentProps, ReactElement } from 'react';
import { FormField } from '@/components/ui/FormField';
import { LIMITS } from '@/core/fields/limits';
import { heldInvite } from '@/device/inviteLink';

type Props = Partial<ComponentProps<typeof FormField>>;

export function NameField(props: Props): ReactElement {
  return (
    <FormField
      name="displayName"
      label="Name"
      hint="Other coaches see it beside your ratings."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props: Props): ReactElement {
  return (
    <FormField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field that it takes for the user name.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }): ReactElement {
  return (
    <FormField
      name="password"
      label="Password"
      password
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${LIMITS.minPassword} characters.` : undefined}
      enterKeyHint="go"
      {...props}
    />
  );
}

/** Shows the code, for a device that loses the invite on its way to the Home Screen. */
export function inviteLine(): string | undefined {
  const code = heldInvite();
  return code && `Your invite code is ${code}.`;
}

/** Passes the email from Sign in to the next form. As a route's parameter it would enter a browser's history. */
let email = '';

export const carriedEmail = (): string => email;

export function carryEmail(typed: string): void {
  email = typed.trim();
}
