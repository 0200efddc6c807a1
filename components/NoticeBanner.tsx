import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import { RADIUS } from 'constants/layout';
import type { TintedTone } from 'constants/theme/themes';
import useAnnouncement from 'hooks/useAnnouncement';
import useAppTheme from 'hooks/useAppTheme';
import { layoutStyles } from 'styles/layoutStyles';

export type NoticeBannerProps = {
  tone: TintedTone;
  icon: LucideIcon;
  title: string;
  body: string;
  children?: ReactNode;
};

export default function NoticeBanner({
  tone,
  icon,
  title,
  body,
  children,
}: NoticeBannerProps): ReactElement {
  const theme = useAppTheme();
  useAnnouncement(`${title}. ${body}`);
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: theme[`background-${tone}-color`] }]}
    >
      <AppIcon icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText category="calloutStrong" tone={tone}>
          {title}
        </AppText>
        <AppText category="caption" tone={tone}>
          {body}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.input,
  },
});
