import type { HazardKey } from '@hcs/core/safety/hazards';
import type { IconName } from '../ui/Icon';

export const HAZARD_ICONS: Record<HazardKey, IconName> = {
  unknown: 'arrow-up-circle-outline',
  drainCleaner: 'funnel-outline',
  ladder: 'trending-up-outline',
  window: 'grid-outline',
  bucket: 'water-outline',
  bleach: 'flask-outline',
  ovenCleaner: 'hand-left-outline',
  droppings: 'paw-outline',
  pressureWasher: 'speedometer-outline',
  oilyRags: 'bonfire-outline',
  selfClean: 'thermometer-outline',
  grill: 'flame-outline',
  pods: 'shirt-outline',
  acid: 'beaker-outline',
  ammonia: 'cloud-outline',
  alcohol: 'eyedrop-outline',
  mould: 'ellipsis-horizontal-circle-outline',
  dryerLint: 'aperture-outline',
  smokeAlarm: 'notifications-outline',
  wetFloor: 'footsteps-outline',
  kettle: 'cafe-outline',
  fridge: 'snow-outline',
  appliance: 'flash-outline',
  product: 'sparkles-outline',
};
