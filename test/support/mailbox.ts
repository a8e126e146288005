import type { Account, Backend } from '../../dev/scenario';

export interface MailingBackend extends Backend {
  /** What an address has got, oldest first, once all that is queued has been sent. */
  mailsTo(address: string): Promise<{ text: string }[]>;
}

/** The sign-in or invite code in an address's newest mail, where it has a line to itself. */
export async function codeMailedTo(backend: MailingBackend, address: string) {
  const code = (await backend.mailsTo(address)).at(-1)?.text.match(/^[A-Z\d]{6,8}$/m)?.[0];
  if (!code) throw new Error(`No code was mailed to ${address}.`);
  return code;
}

export async function confirmAddressOf(backend: MailingBackend, { api, email }: Account) {
  await api.mailConfirmationCode();
  await api.confirmAddress({ code: await codeMailedTo(backend, email) });
}

export const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');
