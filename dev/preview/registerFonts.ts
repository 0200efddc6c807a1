import japaneseRegular from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-400-normal.woff2';
import japaneseMedium from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2';
import japaneseSemiBold from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-600-normal.woff2';
import japaneseBold from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-700-normal.woff2';

import { FONT_FAMILY } from 'constants/theme/themes';

import latinBold from '../../assets/fonts/PlusJakartaSans-Bold.ttf';
import latinMedium from '../../assets/fonts/PlusJakartaSans-Medium.ttf';
import latinRegular from '../../assets/fonts/PlusJakartaSans-Regular.ttf';
import latinSemiBold from '../../assets/fonts/PlusJakartaSans-SemiBold.ttf';

const JAPANESE_RANGE = 'U+3000-9FFF, U+F900-FAFF, U+FF00-FFEF';
const FONT_FILES = [
  { weight: '400', latinUrl: latinRegular, japaneseUrl: japaneseRegular },
  { weight: '500', latinUrl: latinMedium, japaneseUrl: japaneseMedium },
  { weight: '600', latinUrl: latinSemiBold, japaneseUrl: japaneseSemiBold },
  { weight: '700', latinUrl: latinBold, japaneseUrl: japaneseBold },
];

/** Registers the app's font, with Noto Sans JP in place of a phone's Japanese system font. */
export function registerFonts(): void {
  for (const { weight, latinUrl, japaneseUrl } of FONT_FILES) {
    document.fonts.add(new FontFace(FONT_FAMILY, `url("${latinUrl}")`, { weight }));
    document.fonts.add(
      new FontFace(FONT_FAMILY, `url("${japaneseUrl}")`, { weight, unicodeRange: JAPANESE_RANGE }),
    );
  }
}
