import { LIMITS } from '@tallyshift/core';
import { use, useState } from 'react';
import { space } from '@/constants/theme';
import { SchemeContext, usePalette } from '@/hooks/use-palette';
import { FieldFrame, inputText, type MomentOptions } from './field-frame';

/** The browser's own input, which can be typed in as well as picked from. */
export function MomentField({ mode, value, onChange, ...words }: MomentOptions) {
  const colorScheme = use(SchemeContext);
  const { text } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...words} focused={focused}>
      <input
        type={mode}
        aria-label={words.label}
        aria-invalid={Boolean(words.error)}
        value={value}
        {...(mode === 'date' && { min: LIMITS.firstDate, max: LIMITS.lastDate })}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...inputText,
          colorScheme,
          color: text,
          padding: `0 ${space.md}px`,
          border: 0,
          background: 'none',
        }}
      />
    </FieldFrame>
  );
}
