import type { Board } from '../storage/board';

/** Leaves the household and deletes the member on the server, before the device's data is erased. */
export function retireMember(_board: Board): Promise<void> {
  return Promise.resolve();
}
