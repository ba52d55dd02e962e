/** Locked steps in the order in which they are done. A joined step is listed where it takes over. */
export const STEPS_BEFORE = [
  'update',
  'unplug',
  'grillOff',
  'airOut',
  'label',
  'labelProtect',
  'labelBleach',
  'labelAcid',
  'labelAmmonia',
  'keepAway',
  'protect',
  'mouldPatch',
  'bleachAlone',
  'acidAlone',
  'ammoniaAlone',
  'alcoholAlone',
  'drainAlone',
  'coldOven',
  'birdsAndRacks',
  'soakDroppings',
  'ladderFooting',
  'ladderClimb',
  'washerAim',
  'washerPower',
  'windowGuard',
  'watchBucket',
  'keepOff',
  'watchBucketKeepOff',
] as const;

export const STEPS_AFTER = [
  'letCool',
  'wipeOff',
  'rinse',
  'rinseDry',
  'boilFresh',
  'dryFully',
  'refitFilter',
  'dryPlug',
  'fridgeOn',
  'checkGrate',
  'testAlarm',
  'dryRags',
  'emptyBucket',
  'stayOff',
  'emptyBucketStayOff',
  'closeWindow',
  'storeLadder',
  'storePods',
  'store',
  'binWaste',
] as const;

export type StepKey = (typeof STEPS_BEFORE)[number] | (typeof STEPS_AFTER)[number];

interface Hazard {
  /** Complete on its own: a task with only this hazard needs nothing more. */
  steps: readonly StepKey[];
  /** The step that the Safety Reminder quotes. Absent where its four points already say it. */
  reminder?: StepKey;
}

/** Most serious first. Ids are stored with tasks and synced, so one is never renamed or removed. */
const CATALOGUE = {
  drainCleaner: { steps: ['label', 'protect', 'drainAlone', 'store'], reminder: 'drainAlone' },
  ladder: { steps: ['ladderFooting', 'ladderClimb', 'storeLadder'], reminder: 'ladderFooting' },
  window: { steps: ['windowGuard', 'closeWindow'], reminder: 'windowGuard' },
  bucket: { steps: ['watchBucket', 'emptyBucket'], reminder: 'watchBucket' },
  bleach: { steps: ['label', 'bleachAlone', 'rinse', 'store'], reminder: 'bleachAlone' },
  ovenCleaner: { steps: ['label', 'protect', 'coldOven', 'wipeOff', 'store'], reminder: 'coldOven' },
  droppings: { steps: ['airOut', 'soakDroppings', 'binWaste'], reminder: 'airOut' },
  pressureWasher: { steps: ['washerAim', 'washerPower'], reminder: 'washerAim' },
  oilyRags: { steps: ['dryRags'], reminder: 'dryRags' },
  selfClean: { steps: ['birdsAndRacks', 'letCool'], reminder: 'birdsAndRacks' },
  grill: { steps: ['grillOff', 'checkGrate'], reminder: 'grillOff' },
  pods: { steps: ['storePods'], reminder: 'storePods' },
  acid: { steps: ['label', 'acidAlone', 'rinse', 'store'], reminder: 'acidAlone' },
  ammonia: { steps: ['label', 'ammoniaAlone', 'store'], reminder: 'ammoniaAlone' },
  alcohol: { steps: ['label', 'alcoholAlone', 'store'], reminder: 'alcoholAlone' },
  mould: { steps: ['mouldPatch', 'dryFully'], reminder: 'mouldPatch' },
  dryerLint: { steps: ['unplug', 'refitFilter'], reminder: 'refitFilter' },
  smokeAlarm: { steps: ['testAlarm'], reminder: 'testAlarm' },
  wetFloor: { steps: ['keepOff', 'stayOff'], reminder: 'keepOff' },
  kettle: { steps: ['unplug', 'boilFresh'], reminder: 'boilFresh' },
  fridge: { steps: ['unplug', 'fridgeOn'], reminder: 'fridgeOn' },
  appliance: { steps: ['unplug', 'dryPlug'] },
  product: { steps: ['label', 'store'] },
} as const satisfies Record<string, Hazard>;

export type HazardId = keyof typeof CATALOGUE;
/** `unknown` is any hazard that a newer version of the app added. */
export type HazardKey = HazardId | 'unknown';

export const HAZARD_IDS = Object.keys(CATALOGUE) as HazardId[];
export const HAZARDS: Record<HazardKey, Hazard> = {
  unknown: { steps: ['update', 'label', 'keepAway', 'store'], reminder: 'update' },
  ...CATALOGUE,
};

/** A specific step whose wording includes all of these general ones, which are then left out. */
export const STANDS_IN_FOR: Partial<Record<StepKey, readonly StepKey[]>> = {
  mouldPatch: ['protect'],
  boilFresh: ['rinse', 'dryPlug'],
  fridgeOn: ['dryPlug'],
};

/** One step that says all that two others say. Used, in this order, only while a task has too many. */
export const JOINED_STEPS: readonly { key: StepKey; parts: readonly [StepKey, StepKey] }[] = [
  { key: 'labelProtect', parts: ['label', 'protect'] },
  { key: 'labelAcid', parts: ['label', 'acidAlone'] },
  { key: 'labelAmmonia', parts: ['label', 'ammoniaAlone'] },
  { key: 'labelBleach', parts: ['label', 'bleachAlone'] },
  { key: 'rinseDry', parts: ['rinse', 'dryFully'] },
  { key: 'watchBucketKeepOff', parts: ['watchBucket', 'keepOff'] },
  { key: 'emptyBucketStayOff', parts: ['emptyBucket', 'stayOff'] },
];

/** A task's stored hazards as this version knows them, most serious first, each once. */
export function hazardKeysOf(hazards: readonly string[]): HazardKey[] {
  const known = HAZARD_IDS.filter((id) => hazards.includes(id));
  return new Set(hazards).size > known.length ? ['unknown', ...known] : known;
}
