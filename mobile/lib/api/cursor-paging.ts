/** Makes an infinite query follow a list's cursor. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page) => page.nextCursor,
};
