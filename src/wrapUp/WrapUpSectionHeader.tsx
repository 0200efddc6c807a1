import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import IconButton from 'components/IconButton';
import { SECTION_ICONS } from 'constants/icons';
import type { WrapUpSection } from 'domain/wrapUp';
import { layoutStyles } from 'styles/layoutStyles';

type Props = { section: WrapUpSection | 'todos'; itemCount: number; onAdd: () => void };

export default function WrapUpSectionHeader({ section, itemCount, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <AppIcon icon={SECTION_ICONS[section]} size={18} />
      <AppText role="heading" category="subheading" style={layoutStyles.shrink}>
        {t(`wrapUp.section.${section}`)}
      </AppText>
      <AppText category="callout" tone="hint" style={[layoutStyles.grow, layoutStyles.tabularText]}>
        {itemCount}
      </AppText>
      <IconButton
        icon={Plus}
        label={t(`wrapUp.add.${section}`)}
        variant="plain"
        tone="primary"
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 7, paddingLeft: 4 },
});
