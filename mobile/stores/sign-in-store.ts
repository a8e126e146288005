import type { DeviceStorage } from '@/lib/adapters';
import { keptStore } from './kept-store';

/** A device is signed in as a user or as a recorder, never as both. */
export interface Credential {
  kind: 'user' | 'recorder';
  token: string;
}

export const SIGN_IN_KEY = 'sign-in';

export const openSignInStore = ({ secret }: DeviceStorage) =>
  keptStore<{ credential: Credential | null }>(secret, SIGN_IN_KEY, { credential: null });
