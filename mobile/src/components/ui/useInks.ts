import { themedStyles } from '../../theme/themed';
import { inksOf } from './tones';

/** A text colour style for each tone. */
export const useInks = themedStyles((palette) =>
  Object.fromEntries(Object.entries(inksOf(palette)).map(([tone, color]) => [tone, { color }])),
);
