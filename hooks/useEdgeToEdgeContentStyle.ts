import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from 'styles/layoutStyles';

/** For a list that scrolls under the home indicator: its last row ends above it. */
export default function useEdgeToEdgeContentStyle(
  paddingBottom: number = layoutStyles.scrollContent.paddingBottom,
): ViewStyle {
  return {
    ...layoutStyles.scrollContent,
    paddingBottom: paddingBottom + useSafeAreaInsets().bottom,
  };
}
