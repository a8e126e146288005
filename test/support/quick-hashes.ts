import { vi } from 'vitest';

// The tests sign up two thousand users, so Argon2 runs at its least cost here. The journeys and the
// server's own processes pay the full one.
vi.mock(import('@node-rs/argon2'), async (original) => {
  const argon2 = await original();
  return { ...argon2, hash: (secret) => argon2.hash(secret, { memoryCost: 8, timeCost: 1 }) };
});
