import { Spinner, StyleService, useStyleSheet } from '@ui-kitten/components';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppIcon from 'components/AppIcon';
import AppText from 'components/AppText';
import SectionPanel from 'components/SectionPanel';
import useAnnouncement from 'hooks/useAnnouncement';
import { layoutStyles } from 'styles/layoutStyles';

/** The line widths, in percent, of each placeholder panel. */
const PLACEHOLDER_PANELS = [
  [34, 92, 70],
  [40, 84],
  [30, 88, 76, 60],
];

export default function WrapUpProgress({
  isCheckingTodos,
}: {
  isCheckingTodos: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyleSheet(styleSheet);
  const steps = isCheckingTodos
    ? (['transcriptSaved', 'checkingTodos'] as const)
    : (['transcriptSaved', 'todosChecked', 'writing'] as const);
  const stepTexts = steps.map(step => t(`wrapUp.progress.${step}`));
  const currentStepText = stepTexts.at(-1);
  useAnnouncement(currentStepText);

  return (
    <View style={layoutStyles.stack}>
      <SectionPanel role="status" aria-busy style={styles.panel}>
        {stepTexts.map(text => (
          <View key={text} style={styles.step}>
            {text === currentStepText ? (
              <Spinner status="primary" />
            ) : (
              <AppIcon icon={CircleCheck} tone="success" />
            )}
            <AppText category="calloutMedium" style={layoutStyles.fill}>
              {text}
            </AppText>
          </View>
        ))}
        <AppText category="caption" tone="hint">
          {t('wrapUp.progress.canLeave')}
        </AppText>
      </SectionPanel>
      {PLACEHOLDER_PANELS.map((lineWidths, index) => (
        <SectionPanel key={index} aria-hidden style={styles.panel}>
          {lineWidths.map(width => (
            <View key={width} style={[styles.line, { width: `${width}%` }]} />
          ))}
        </SectionPanel>
      ))}
    </View>
  );
}

const styleSheet = StyleService.create({
  panel: { gap: 14, paddingVertical: 16 },
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { height: 12, borderRadius: 6, backgroundColor: 'border-basic-color' },
});
