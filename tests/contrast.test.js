import { ACCENT_COLORS, TIMER_COLORS } from '../src/core/settings';
import { FLAP_COLORS, makePalette, WARNING_COLORS } from '../src/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const tooFaint = (inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => Math.abs(Math.log(luminance(ink) / luminance(ground))) < Math.log(4.5))
      .map((ground) => `${ink} on ${ground}`),
  );

describe.each(ACCENT_COLORS)('with the accent %s', (accentColor) => {
  test.each([true, false])('all text reaches 4.5:1 on every surface (dark: %s)', (dark) => {
    const { text, soft, faint, accent, good, bad, page, card, control, tint } = makePalette(
      dark,
      accentColor,
    );
    expect(tooFaint([text, soft, faint, accent, good, bad], [page, card, control, tint])).toEqual(
      [],
    );
  });

  test('every timer and warning colour reaches 4.5:1 on the face and its flaps', () => {
    const { card } = makePalette(true, accentColor);
    expect(
      tooFaint(
        [...TIMER_COLORS, ...Object.values(WARNING_COLORS)],
        [card, ...Object.values(FLAP_COLORS)],
      ),
    ).toEqual([]);
  });
});
