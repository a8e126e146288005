export const isSame = (one: unknown, other: unknown) =>
  JSON.stringify(one) === JSON.stringify(other);

/**
 * The fields that differ. Sending only these keeps a form from undoing what it did not touch. A field
 * that a superseded try changed counts too, so that setting it back is saved.
 */
export const changedFields = <Values extends object>(
  before: Partial<Values>,
  after: Values,
  superseded: Partial<NoInfer<Values>>[] = [],
) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) =>
      [before, ...superseded].some((earlier) => !isSame(value, earlier[name as keyof Values])),
    ),
  ) as Partial<Values>;
