import { randomHex } from './random-hex';

/** A random UUID. `randomUUID` is missing from pages served over plain HTTP, as on a shop's own network. */
export const newId = () => randomHex(15).replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');
