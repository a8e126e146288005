import { LIMITS } from '@tallyshift/core';
import type { ComponentProps } from 'react';
import { SecretField } from '@/components/ui';

type Props = Omit<ComponentProps<typeof SecretField>, 'label'> & { label?: string };

export function OwnPasswordField(field: Props) {
  return (
    <SecretField
      label="Your password"
      autoComplete="current-password"
      enterKeyHint="go"
      {...field}
    />
  );
}

export function NewPasswordField(field: Props) {
  return (
    <SecretField
      label="New password"
      hint={`At least ${LIMITS.passwordLength.min} characters. Your other devices will be signed out.`}
      autoComplete="new-password"
      enterKeyHint="go"
      {...field}
    />
  );
}
