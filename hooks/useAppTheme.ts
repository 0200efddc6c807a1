import { useTheme } from '@ui-kitten/components';

import type { Theme } from 'constants/theme/themes';

/** The current theme with typed token names, for colors that are props and not styles. */
export default function useAppTheme(): Theme {
  return useTheme() as Theme;
}
