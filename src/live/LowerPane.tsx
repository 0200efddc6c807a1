import { StyleService, useStyleSheet } from '@ui-kitten/components';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import DragHandle from 'components/DragHandle';
import TouchTarget from 'components/TouchTarget';
import { MIN_TOUCH_SIZE, RADIUS } from 'constants/layout';
import useTransitionValue from 'hooks/useTransitionValue';
import { layoutStyles } from 'styles/layoutStyles';

/** The pane's height as a multiple of the transcript's. */
const HEIGHT_RATIOS = { collapsed: 0.72, expanded: 6 };
const TRANSITION_MS = 220;
const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;

type Props = {
  /** Takes the place of `children`, which stay mounted. The pane then fits its height. */
  editor: ReactNode;
  children: ReactNode;
};

export default function LowerPane({ editor, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const [isExpanded, setIsExpanded] = useState(false);
  const listRatio = isExpanded ? HEIGHT_RATIOS.expanded : HEIGHT_RATIOS.collapsed;
  const ratio = useTransitionValue(editor ? 0 : listRatio, editor ? 0 : TRANSITION_MS, listRatio);
  const growStyle = useAnimatedStyle(() => ({ flexGrow: ratio.get() }));
  return (
    <Animated.View style={[styles.frame, !editor && styles.listFrame, growStyle]}>
      <View style={styles.pane}>
        {editor}
        <View style={editor ? layoutStyles.hidden : styles.lists}>{children}</View>
      </View>
      {!editor && (
        <TouchTarget
          label={t(isExpanded ? 'live.pane.collapse' : 'live.pane.expand')}
          aria-expanded={isExpanded}
          style={styles.handle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <DragHandle
            style={styles.handleBar}
            onDragUp={() => setIsExpanded(true)}
            onDragDown={() => setIsExpanded(false)}
          />
        </TouchTarget>
      )}
    </Animated.View>
  );
}

const styleSheet = StyleService.create({
  // The frame overlaps the transcript by the part of the handle's target that is above the pane.
  frame: {
    flexShrink: 1,
    marginTop: -HANDLE_OVERHANG,
    paddingTop: HANDLE_OVERHANG,
    pointerEvents: 'box-none',
  },
  listFrame: { flexBasis: 0, minHeight: 204 },
  pane: {
    flexGrow: 1,
    flexShrink: 1,
    paddingTop: 12,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
  lists: { flex: 1, paddingTop: 10 },
  handle: { position: 'absolute', top: 0, width: 96, alignSelf: 'center' },
  handleBar: { paddingTop: HANDLE_OVERHANG + 9 },
});
