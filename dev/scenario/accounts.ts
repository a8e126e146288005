import { randomUUID } from 'node:crypto';
import { clientOf, type Client } from './client';
import type { SettableClock } from './clock';
import type { Wire } from './wire';

/** The real server or the fake, with the clock that it reads. */
export interface Backend {
  wire: Wire;
  clock: SettableClock;
}

export interface Login {
  email: string;
  password: string;
}

/** One sign-in of a user, as on one device. */
export interface Account extends Login, Client {
  token: string;
}

export async function signUp(
  { wire }: Backend,
  given: Partial<Login> & { name?: string } = {},
): Promise<Account> {
  const { email = `${randomUUID().slice(0, 8)}@example.com`, password = 'sourdough' } = given;
  const { token } = await clientOf(wire).api.register({ email, password, name: given.name });
  return { email, password, token, ...clientOf(wire, token) };
}

/** The same user on one more device. */
export async function signInAgain({ wire }: Backend, { email, password }: Login): Promise<Account> {
  const { token } = await clientOf(wire).api.login({ email, password });
  return { email, password, token, ...clientOf(wire, token) };
}
