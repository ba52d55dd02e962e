/** Resolves to null if the work takes longer. The work itself goes on. */
export function waitAtMost<T>(milliseconds: number, work: T | Promise<T>): Promise<T | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), milliseconds)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
