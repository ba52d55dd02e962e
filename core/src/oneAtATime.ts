export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs in the order given. One that fails rejects for its own caller and does not hold up the next. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
