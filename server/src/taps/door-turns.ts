import pLimit, { type LimitFunction } from 'p-limit';

export const DOOR_CONNECTIONS = 7;

/** One company's taps never take every connection, so its locks cannot hold up another's door. */
export function createDoorTurns() {
  const limits = new Map<string, LimitFunction>();
  return <Result>(companyId: string, work: () => Promise<Result>) => {
    const limit = limits.get(companyId) ?? pLimit(DOOR_CONNECTIONS - 1);
    limits.set(companyId, limit);
    return limit(work);
  };
}

export type DoorTurns = ReturnType<typeof createDoorTurns>;
