import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import { RADIUS } from 'constants/layout';

export default function IconTile({
  icon,
  tone = 'basic',
}: {
  icon: LucideIcon;
  tone?: 'basic' | 'primary';
}): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <View style={[styles.tile, styles[tone]]}>
      <AppIcon icon={icon} tone={tone} size={22} />
    </View>
  );
}

const styleSheet = StyleService.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  basic: { backgroundColor: 'background-basic-color-3' },
  primary: { backgroundColor: 'background-primary-color' },
});
