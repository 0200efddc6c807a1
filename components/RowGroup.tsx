import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import PanelRow from 'components/PanelRow';

/** A panel with a divider between its children. Long lists use PanelList. */
export default function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const lastIndex = Children.count(children) - 1;
  return (
    <View>
      {Children.map(children, (child, index) => (
        <PanelRow isFirst={index === 0} isLast={index === lastIndex}>
          {child}
        </PanelRow>
      ))}
    </View>
  );
}
