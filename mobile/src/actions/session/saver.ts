import { oneAtATime } from '@hcs/core/oneAtATime';
import type { SessionDocument } from '@hcs/core/session/model';
import type { Board } from '../../storage/board';
import type { Draft } from '../../storage/draft';

export type RecordWrite = (draft: Draft) => void;

interface Unsaved {
  /** The install that it belongs to. Reset all data makes a new one. */
  owner: string;
  document: SessionDocument;
  writes: readonly RecordWrite[];
}

/**
 * Holds what the screen already shows until it is on disk. Everything held goes in one transaction, so the
 * document never gets ahead of its completions, and after a failure the next save carries all of it again.
 */
export class SessionSaver {
  private held: Unsaved | null = null;
  private readonly inTurn = oneAtATime();

  constructor(private readonly board: Board) {}

  get unsaved(): Unsaved | null {
    return this.held?.owner === this.board.state.docs.memberId ? this.held : null;
  }

  get latest(): SessionDocument {
    return this.unsaved?.document ?? this.board.state.docs.session;
  }

  hold(document: SessionDocument, writes: readonly RecordWrite[]): void {
    const owner = this.board.state.docs.memberId;
    this.held = { owner, document, writes: [...(this.unsaved?.writes ?? []), ...writes] };
  }

  flush(): Promise<void> {
    return this.inTurn(() => this.save());
  }

  private async save(): Promise<void> {
    const taken = this.unsaved;
    if (!taken) return;
    await this.board.write((draft) => {
      if (draft.me !== taken.owner) return;
      for (const write of taken.writes) write(draft);
      draft.setDoc('session', taken.document);
    });
    const since = this.held === taken ? null : this.held;
    this.held = since && { ...since, writes: since.writes.filter((write) => !taken.writes.includes(write)) };
  }
}

const savers = new WeakMap<Board, SessionSaver>();

/** One per board, so that work which failed to save is still held after its screen has closed. */
export function saverFor(board: Board): SessionSaver {
  const saver = savers.get(board) ?? new SessionSaver(board);
  savers.set(board, saver);
  return saver;
}
