import { colors } from '../index';
import { tones } from '../tones';

const MIN_TEXT_CONTRAST_RATIO = 4.5;
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'credit', 'earnings', 'danger'];

const { overlay, ...opaqueTones } = tones;
const COLOR_PAIRS = [
  ...SURFACE_COLORS.flatMap((fill) => TEXT_COLORS.map((content) => ({ fill, content }))),
  ...Object.values(opaqueTones),
  { fill: 'credit', content: 'onCredit' },
  { fill: 'earningsCard', content: 'white' },
];

/** The relative luminance of WCAG 2, for a `#RRGGBB` color. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(COLOR_PAIRS)('$content text on $fill meets WCAG AA', ({ content, fill }) => {
  expect(getContrastRatio(colors[content], colors[fill])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST_RATIO,
  );
});
