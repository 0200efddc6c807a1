import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Tone } from 'constants/theme/themes';
import useAppTheme from 'hooks/useAppTheme';

type Props = { icon: LucideIcon; size?: number; tone?: Tone; strokeWidth?: number };

export default function AppIcon({
  icon: Icon,
  size = 20,
  tone = 'basic',
  strokeWidth = 2,
}: Props): ReactElement {
  const theme = useAppTheme();
  return (
    <Icon aria-hidden size={size} strokeWidth={strokeWidth} color={theme[`text-${tone}-color`]} />
  );
}
