import type { BuiltInFrequency, BuiltInRoomKind, Energy } from '../records/model';

/** A bundled suggestion, in one language. Picking it creates the user's own task. */
export interface Template {
  id: string;
  roomKind: BuiltInRoomKind;
  name: string;
  minutes: number;
  energy: Energy;
  frequency: BuiltInFrequency;
  /** Whether "Add the basics" includes it. */
  basic: boolean;
  hazards: string[];
  /** The editable steps. Locked ones come from the hazards. */
  steps: string[];
}
