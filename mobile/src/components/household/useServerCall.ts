import { useState } from 'react';
import { ApiFailure } from '../../api/failure';
import type { FailureCode } from '../../api/failure';
import { useBoard } from '../../context/BoardContext';
import { useT } from '../../context/preferences';
import { useAction } from '../../hooks/useAction';
import { en } from '../../locales/en';
import { sharingFor } from '../../sync/service';
import type { Syncer } from '../../sync/syncer';

export interface ServerCall {
  /** Resolves to whether it went through. */
  call: (work: (syncer: Syncer) => Promise<void>) => Promise<boolean>;
  busy: boolean;
  /** Why the last call failed, in the user's language. */
  problem: string | null;
  clearProblem: () => void;
}

const hasWords = (code: string): code is keyof typeof en.serverProblem => code in en.serverProblem;

/** For the few things that only the server can do. */
export function useServerCall(): ServerCall {
  const t = useT();
  const board = useBoard();
  const { run, busy } = useAction();
  const [code, setCode] = useState<FailureCode | null>(null);

  const call: ServerCall['call'] = async (work) => {
    let done = false;
    await run(async () => {
      setCode(null);
      try {
        const loop = sharingFor(board)?.loop;
        if (!loop) throw new ApiFailure('unreachable');
        await loop.attempt(work);
        done = true;
      } catch (error) {
        if (!(error instanceof ApiFailure)) throw error;
        setCode(error.code);
      }
    });
    return done;
  };

  const problem = code && t(`serverProblem.${hasWords(code) ? code : 'other'}`);
  return { call, busy, problem, clearProblem: () => setCode(null) };
}
