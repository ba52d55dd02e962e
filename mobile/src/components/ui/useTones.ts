import { themedStyles } from '../../theme/themed';
import { inksOf, tintsOf } from './tones';

/** A text colour style for each tone. */
export const useInks = themedStyles((palette) =>
  Object.fromEntries(Object.entries(inksOf(palette)).map(([tone, color]) => [tone, { color }])),
);

/** A background style for each tone that has one. */
export const useTints = themedStyles((palette) =>
  Object.fromEntries(
    Object.entries(tintsOf(palette)).map(([tone, backgroundColor]) => [tone, { backgroundColor }]),
  ),
);
