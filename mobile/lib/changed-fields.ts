/** The fields that differ. Sending only these keeps a form from undoing what it did not touch. */
export const changedFields = <Values extends object>(before: Partial<Values>, after: Values) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
    ),
  ) as Partial<Values>;
