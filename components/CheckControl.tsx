import { StyleService, useStyleSheet } from '@ui-kitten/components';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import TouchTarget from 'components/TouchTarget';

type Props = { label: string; isChecked: boolean; children?: ReactNode; onPress: () => void };

/** The touch target extends to the left, so that the box lines up with the content around it. */
export default function CheckControl({ label, isChecked, children, onPress }: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <TouchTarget
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <AppIcon icon={Check} tone="control" size={16} strokeWidth={3} />}
      </View>
      {children}
    </TouchTarget>
  );
}

const styleSheet = StyleService.create({
  target: { flexDirection: 'row', marginLeft: -8, paddingLeft: 8, paddingVertical: 12 },
  box: {
    width: 24,
    height: 24,
    marginRight: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: 'border-control-color',
  },
  checked: { borderColor: 'color-primary-default', backgroundColor: 'color-primary-default' },
});
