import { afterAll, vi } from 'vitest';

// Files share their worker, so each leaves it as it found it.
afterAll(() => void vi.useRealTimers().restoreAllMocks().unstubAllEnvs().unstubAllGlobals());
