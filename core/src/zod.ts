// The parts of zod that `core` and the app use. Metro keeps all of a package, which here is mostly
// translations, so `npm run build` compiles this file for browsers with only what it names.
export type { input, output, RefinementCtx, ZodType } from 'zod';
export {
  array,
  boolean,
  coerce,
  custom,
  enum,
  guid,
  int,
  iso,
  looseObject,
  NEVER,
  null,
  number,
  object,
  preprocess,
  record,
  strictObject,
  string,
  stringbool,
  union,
} from 'zod';
