import { daylight, midnight } from '../src/theme/palettes';

const TEXT = 4.5;
const OUTLINE = 3;

/** Paints #RRGGBB or #RRGGBBAA layers, lowest first. */
const painted = layers =>
  layers.reduce(
    (under, layer) => {
      const [red, green, blue, alpha = 255] = layer
        .match(/\w\w/g)
        .map(pair => parseInt(pair, 16));
      return [red, green, blue].map(
        (channel, index) =>
          under[index] + ((channel - under[index]) * alpha) / 255,
      );
    },
    [0, 0, 0],
  );

function luminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(share =>
      share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, layers) {
  const shades = [luminance(painted([ink])), luminance(painted(layers))];
  return (Math.max(...shades) + 0.05) / (Math.min(...shades) + 0.05);
}

const tooFaint = (least, inks, grounds) =>
  inks.flatMap(ink =>
    grounds
      .filter(layers => contrast(ink, layers) < least)
      .map(layers => `${ink} on ${layers.join(' + ')}`),
  );

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', daylight],
  ['dark', midnight],
])('the %s palette', (_name, palette) => {
  const { page, panel, lifted, well, ink, inkSoft, inkFaint, accentInk } =
    palette;
  const tones = Object.values(palette.tones);

  test('every ink reads on every plain ground', () => {
    const inks = [
      ink,
      inkSoft,
      inkFaint,
      accentInk,
      ...tones.map(tone => tone.ink),
    ];
    expect(tooFaint(TEXT, inks, [[page], [panel], [lifted], [well]])).toEqual(
      [],
    );
  });

  test('tags and banners read on their own wash', () => {
    for (const { ink: toneInk, wash } of [
      ...tones,
      { ink: accentInk, wash: palette.accentWash },
    ]) {
      expect(
        tooFaint(
          TEXT,
          [toneInk, ink, accentInk],
          [
            [page, wash],
            [panel, wash],
          ],
        ),
      ).toEqual([]);
    }
  });

  test('buttons read on the accent', () => {
    expect(tooFaint(TEXT, [palette.onAccent], [[palette.accent]])).toEqual([]);
  });

  test('text reads on every stop of both gradients, frosted or not', () => {
    for (const { stops, softInk } of Object.values(palette.spotlight)) {
      expect(
        tooFaint(
          TEXT,
          [palette.onSpotlight, softInk],
          stops.map(stop => [stop]),
        ),
      ).toEqual([]);
      expect(
        tooFaint(
          TEXT,
          [palette.onSpotlight],
          stops.map(stop => [stop, palette.frost]),
        ),
      ).toEqual([]);
    }
  });

  test("a field's stroke stands out", () => {
    expect(tooFaint(OUTLINE, [palette.fieldStroke], [[page], [panel]])).toEqual(
      [],
    );
  });
});
