import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Board } from '../storage/board';
import type { BoardState } from '../storage/state';

export const BoardContext = createContext<Board | null>(null);

/** The board, to hand to an action. Holding it redraws nothing. */
export function useBoard(): Board {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard needs a BoardContext above it');
  return board;
}

/** Redraws only when the selected value changes, so the selector must not build a new object. */
export function useBoardState<T>(select: (state: BoardState) => T): T {
  return useStore(useBoard().store, select);
}
