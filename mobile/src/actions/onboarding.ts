import type { Board } from '../storage/board';

export function finishOnboarding(board: Board): Promise<void> {
  return board.write((draft) => draft.setDoc('onboarded', true));
}
