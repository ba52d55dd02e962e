import { inksOf, tintsOf } from '../components/ui/tones';
import { darkPalette, lightPalette } from './palette';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(colour.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const under = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < least).map((ground) => `${ink} on ${ground}`),
  );

// axe cannot judge text over a gradient, so every pair is checked here.
describe.each([lightPalette, darkPalette])('$scheme', (palette) => {
  const { onButton, ...inks } = inksOf(palette);
  const cards = [palette.card, palette.safetyRow, palette.greenPalest];

  test('text meets WCAG AA', () => {
    expect([
      ...under(4.5, Object.values(inks), [...cards, ...palette.backdrop, palette.tabBar]),
      ...Object.entries(tintsOf(palette)).flatMap(([tone, tint]) =>
        under(4.5, [inks[tone], inks.text], [tint]),
      ),
      ...under(4.5, [inks.green], [palette.greenTint]),
      ...under(4.5, [onButton], [...palette.button, palette.accent]),
      ...under(4.5, [palette.toastText, palette.toastAction], [palette.toast]),
    ]).toEqual([]);
  });

  test('controls and score rings stand out from their cards', () => {
    expect(
      under(3, [palette.controlEdge, palette.accent, palette.amber], [palette.card, palette.safetyRow]),
    ).toEqual([]);
  });
});
