import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Board } from '../storage/board';

const MINUTE = 60_000;

/** Moves the board's "today" at midnight and on return to the foreground. */
export function useMovingToday(board: Board): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Checking on the minute also catches a change of clock or time zone, which one timer set for midnight would miss.
    const check = (): void => {
      clearTimeout(timer);
      board.refreshToday();
      timer = setTimeout(check, MINUTE - (board.now().getTime() % MINUTE));
    };
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [board]);
}
