// axe cannot determine the contrast of text on the page gradient, so it is computed here.
import { THEMES } from 'constants/theme/themes';

const parseColor = hex => hex.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function getGradientStartColor(theme) {
  const opacity = Number(theme['gradient-start-opacity']);
  const tint = parseColor(theme['color-gradient']);
  return parseColor(theme['background-basic-color-1']).map(
    (value, index) => value * (1 - opacity) + tint[index] * opacity,
  );
}

describe.each(Object.entries(THEMES))('in the %s theme', (_, theme) => {
  test.each(['basic', 'hint', 'primary', 'warning', 'danger'])(
    '%s text has a contrast of 4.5 where the gradient is strongest',
    tone => {
      const textColor = parseColor(theme[`text-${tone}-color`]);

      expect(getContrastRatio(textColor, getGradientStartColor(theme))).toBeGreaterThanOrEqual(4.5);
    },
  );
});
