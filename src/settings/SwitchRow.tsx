import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import ListRow from 'components/ListRow';
import useTransitionValue from 'hooks/useTransitionValue';

const THUMB_TRAVEL = 20;
const TRANSITION_MS = 160;

type Props = {
  icon: LucideIcon;
  title: string;
  description: string;
  isOn: boolean;
  onPress: () => void;
};

/** The whole row is the switch. It moves only when `isOn` changes, which can follow a question. */
export default function SwitchRow({ isOn, ...rowProps }: Props): ReactElement {
  const styles = useStyleSheet(styleSheet);
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useTransitionValue(targetOffset, TRANSITION_MS, targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <ListRow {...rowProps} role="switch" isChecked={isOn} accessory={indicator} />;
}

const styleSheet = StyleService.create({
  track: { width: 51, padding: 2, borderRadius: 16, backgroundColor: 'border-control-color' },
  activeTrack: { backgroundColor: 'color-primary-default' },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: 'text-control-color' },
});
