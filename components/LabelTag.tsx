import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import type { TintedTone } from 'constants/theme/themes';
import { layoutStyles } from 'styles/layoutStyles';

/** `hint` draws a dashed outline, for a value that is missing. */
export type TagTone = TintedTone | 'basic' | 'hint';

type Props = {
  text: string;
  tone?: TagTone;
  icon?: LucideIcon;
  leading?: ReactNode;
  hasTabularFigures?: boolean;
};

export default function LabelTag({
  text,
  tone = 'basic',
  icon,
  leading,
  hasTabularFigures,
}: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <View style={[styles.tag, styles[tone]]}>
      {leading}
      {icon && <AppIcon icon={icon} tone={tone} size={13} />}
      <AppText
        category={tone === 'hint' ? 'captionMedium' : 'captionStrong'}
        tone={tone}
        style={[layoutStyles.shrink, hasTabularFigures && layoutStyles.tabularText]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styleSheet = StyleService.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  basic: { backgroundColor: 'background-basic-color-3' },
  hint: { borderColor: 'border-control-color', borderStyle: 'dashed' },
  primary: { backgroundColor: 'background-primary-color' },
  success: { backgroundColor: 'background-success-color' },
  warning: { backgroundColor: 'background-warning-color' },
  danger: { backgroundColor: 'background-danger-color' },
});
