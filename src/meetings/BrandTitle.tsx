import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import AppText from 'components/AppText';
import useAppTheme from 'hooks/useAppTheme';
import { layoutStyles } from 'styles/layoutStyles';

export default function BrandTitle(): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  return (
    <View style={[layoutStyles.row, layoutStyles.fill]}>
      <Svg aria-hidden width={32} height={32} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={theme['color-primary-default']} />
        <G
          fill="none"
          stroke={theme['text-control-color']}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M9.5 22v5" opacity={0.55} />
          <Path d="M16 17v15" opacity={0.75} />
          <Path d="M22.5 26l5 6 11-16" />
        </G>
      </Svg>
      <AppText role="heading" category="heading">
        {t('common.appName')}
      </AppText>
    </View>
  );
}
