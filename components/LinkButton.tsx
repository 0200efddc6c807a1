import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import type { Tone } from 'constants/theme/themes';
import { layoutStyles } from 'styles/layoutStyles';

type Props = {
  title: string;
  icon?: LucideIcon;
  tone?: Tone;
  isSmall?: boolean;
  onPress: () => void;
};

export default function LinkButton({
  title,
  icon,
  tone = 'primary',
  isSmall = false,
  onPress,
}: Props): ReactElement {
  return (
    <TouchTarget label={title} style={styles.button} onPress={() => onPress()}>
      {icon && <AppIcon icon={icon} tone={tone} size={isSmall ? 16 : 18} />}
      <AppText
        category={isSmall ? 'captionStrong' : 'calloutStrong'}
        tone={tone}
        style={layoutStyles.shrink}
      >
        {title}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 11 },
});
