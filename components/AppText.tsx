import { Text } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import type { TextCategory, Tone } from 'constants/theme/themes';

export type AppTextProps = TextProps & { category?: TextCategory; tone?: Tone };

export default function AppText({
  category = 'body',
  tone = 'basic',
  children,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text category={category} status={tone} {...textProps}>
      <>{children}</>
    </Text>
  );
}
