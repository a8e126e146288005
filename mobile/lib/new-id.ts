import { randomHex } from './random-hex';

/** A random UUID. `randomUUID` is missing from pages served over plain HTTP, as on a shop's own network. */
export const newId = () => randomHex(15).replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-a$4-');

/** The id of the record that replaces another. It is the same on each try, as the first one was. */
export const idAfter = (id: string) =>
  id.replace(/.{8}$/, (tail) => ((parseInt(tail, 16) + 1) >>> 0).toString(16).padStart(8, '0'));
