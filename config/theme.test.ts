import { ALARM_COLORS, type ColorName, DARK_THEME, LIGHT_THEME, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs<Color>(foregrounds: readonly Color[], backgrounds: readonly Color[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [Color, Color] => [foreground, background]),
  );
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...createPairs<ColorName>(
    ['text', 'secondaryText', 'primary', 'danger', 'warning', 'success', 'info'],
    ['background', 'card', 'muted'],
  ),
  ...createPairs<ColorName>(['onPrimary'], ['primary', 'danger']),
  ...Object.values(TONES).map((tone): [ColorName, ColorName] => [tone.foreground, tone.background]),
];

test('black on white has the WCAG reference contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_THEME.colors],
  ['dark', DARK_THEME.colors],
])('%s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has sufficient contrast', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(['background', 'card'] as const)('an inactive control is visible on %s', (surface) => {
    expect(getContrast(colors.control, colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each([
  ...createPairs<string>([ALARM_COLORS.text, ALARM_COLORS.secondaryText], ALARM_COLORS.gradient),
  ...createPairs<string>([ALARM_COLORS.text], Object.values(ALARM_COLORS.results)),
  ...createPairs<string>(
    [ALARM_COLORS.onButton],
    [ALARM_COLORS.button, ALARM_COLORS.buttonProgress],
  ),
])('alarm screen text %s on %s has sufficient contrast', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
