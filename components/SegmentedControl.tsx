import { StyleService, useStyleSheet } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from 'components/AppText';
import TouchTarget from 'components/TouchTarget';
import { layoutStyles } from 'styles/layoutStyles';

type Props<Value> = {
  label: string;
  options: { value: Value; title: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyleSheet(styleSheet);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value, title }) => {
        const isSelected = value === selectedValue;
        return (
          <TouchTarget
            key={value}
            role="radio"
            label={title}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                category={isSelected ? 'calloutStrong' : 'calloutMedium'}
                tone={isSelected ? 'inverse' : 'basic'}
                style={layoutStyles.centeredText}
              >
                {title}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styleSheet = StyleService.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 23,
    borderWidth: 1,
    borderColor: 'border-basic-color',
    backgroundColor: 'background-basic-color-2',
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 19 },
  selected: { backgroundColor: 'background-inverse-color' },
});
