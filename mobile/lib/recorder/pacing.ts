/** Runs `job` once at a time. Calls made during a run share the one run that follows it. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let started = true;
  const run = () => {
    started = true;
    return job();
  };
  return () => {
    if (started) latest = latest.then(run, run);
    started = false;
    return latest;
  };
}

/** Resolves when the work ends, either way, or when the time is up. The work itself goes on. */
export function stopWaitingAfter(ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    const finish = () => {
      clearTimeout(timer);
      resolve();
    };
    work.then(finish, finish);
  });
}
