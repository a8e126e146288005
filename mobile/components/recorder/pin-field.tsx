import type { ComponentProps } from 'react';
import { MaskedField } from '@/components/ui';

const FOUR_DIGITS = [/\d/, /\d/, /\d/, /\d/];

export function PinField(field: Omit<ComponentProps<typeof MaskedField>, 'mask'>) {
  return (
    <MaskedField
      mask={FOUR_DIGITS}
      inputMode="numeric"
      secureTextEntry
      // Or a browser would offer to keep it, and then fill it in for anyone at the door.
      autoComplete="one-time-code"
      {...field}
    />
  );
}
