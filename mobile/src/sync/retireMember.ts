import type { Board } from '../storage/board';
import { sharingFor } from './service';

/** Leaves the household and deletes the member on the server. Without a connection that is finished later. */
export async function retireMember(board: Board): Promise<void> {
  await sharingFor(board)?.loop.retire();
}
