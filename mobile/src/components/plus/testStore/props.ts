import type { StoreCommand } from '../../../billing/local/commands';
import type { StoreState } from '../../../billing/local/state';

export interface StorePanelProps {
  state: StoreState;
  send: (command: StoreCommand) => void;
}
