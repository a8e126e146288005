import { getRandomValues } from 'expo-crypto';

/** A random UUID. `randomUUID` is missing from pages served over plain HTTP, as on a shop's own network. */
export function newId() {
  const hex = Array.from(getRandomValues(new Uint8Array(15)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');
}
