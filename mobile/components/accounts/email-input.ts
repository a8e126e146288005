export const EMAIL_INPUT = {
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
} as const;
