interface Progress {
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** How several reads are getting on, for a screen that shows them as one. */
export const jointProgress = (...reads: Progress[]): Progress => ({
  error: reads.find(({ error }) => error)?.error ?? null,
  isFetching: reads.some(({ isFetching }) => isFetching),
  refetch: () => Promise.all(reads.map(({ refetch }) => refetch())),
});
