import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Theme, TintedTone } from 'constants/theme/themes';
import useAppTheme from 'hooks/useAppTheme';

type ArtworkProps = { theme: Theme };

function AlertMark({ theme }: ArtworkProps): ReactElement {
  return (
    <>
      <Circle cx={103} cy={100} r={18} fill={theme['color-warning-default']} />
      <Path d="M103 91v10m0 8v.1" stroke={theme['text-control-color']} strokeWidth={5} />
    </>
  );
}

function Page({ theme, lineColor }: ArtworkProps & { lineColor: string }): ReactElement {
  return (
    <>
      <Rect x={42} y={32} width={62} height={80} rx={12} fill={theme['text-control-color']} />
      <Path d="M56 52h34M56 66h24M56 80h16" stroke={lineColor} strokeWidth={6} />
    </>
  );
}

function MeetingArtwork({ theme }: ArtworkProps): ReactElement {
  const white = theme['text-control-color'];
  return (
    <>
      <Path
        d="M39 30h47a14 14 0 0 1 14 14v19a14 14 0 0 1-14 14H51L38 89V77a14 14 0 0 1-13-14V44a14 14 0 0 1 14-14z"
        fill={theme['color-primary-default']}
      />
      <Path d="M42 51v6m10.5-13v20M63 49v10m10.5-18v26M84 51v6" stroke={white} strokeWidth={4.5} />
      <Rect x={59} y={70} width={65} height={51} rx={12} fill={white} />
      <Rect x={67} y={80} width={13} height={13} rx={4} fill={theme['color-success-default']} />
      <Path d="M70.5 86.5l2.2 2.3 4-4.6" stroke={white} strokeWidth={2} />
      <Rect
        x={68}
        y={100}
        width={11}
        height={11}
        rx={3.5}
        stroke={theme['color-primary-soft']}
        strokeWidth={2}
      />
      <Path d="M88 86.5h26m-26 19h17" stroke={theme['color-primary-soft']} strokeWidth={4.5} />
    </>
  );
}

function MicrophoneArtwork({ theme }: ArtworkProps): ReactElement {
  return (
    <>
      <Rect x={58} y={30} width={32} height={53} rx={16} fill={theme['color-primary-default']} />
      <Path
        d="M48 68a26 26 0 0 0 52 0M74 94v19m-13 0h26"
        stroke={theme['color-primary-soft']}
        strokeWidth={5.5}
      />
      <AlertMark theme={theme} />
    </>
  );
}

function FailureArtwork({ theme }: ArtworkProps): ReactElement {
  return (
    <>
      <Page theme={theme} lineColor={theme['color-warning-soft']} />
      <AlertMark theme={theme} />
    </>
  );
}

function ChecklistArtwork({ theme }: ArtworkProps): ReactElement {
  return (
    <>
      <Page theme={theme} lineColor={theme['color-primary-soft']} />
      <Circle cx={103} cy={100} r={18} fill={theme['color-success-default']} />
      <Path d="M95 100l6 6 10-12" stroke={theme['text-control-color']} strokeWidth={4.5} />
    </>
  );
}

function SearchArtwork({ theme }: ArtworkProps): ReactElement {
  const accent = theme['color-primary-default'];
  return (
    <>
      <Page theme={theme} lineColor={theme['color-primary-soft']} />
      <Circle
        cx={96}
        cy={92}
        r={16}
        fill={theme['text-control-color']}
        stroke={accent}
        strokeWidth={6}
      />
      <Path d="M108 104l11 11" stroke={accent} strokeWidth={7} />
    </>
  );
}

const ILLUSTRATIONS = {
  meeting: { Artwork: MeetingArtwork, tone: 'primary' },
  microphone: { Artwork: MicrophoneArtwork, tone: 'primary' },
  failure: { Artwork: FailureArtwork, tone: 'warning' },
  checklist: { Artwork: ChecklistArtwork, tone: 'primary' },
  search: { Artwork: SearchArtwork, tone: 'primary' },
} satisfies Record<string, { Artwork: (props: ArtworkProps) => ReactElement; tone: TintedTone }>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export default function Illustration({
  name,
  size,
}: {
  name: IllustrationName;
  size: number;
}): ReactElement {
  const theme = useAppTheme();
  const { Artwork, tone } = ILLUSTRATIONS[name];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 150 150">
      <Circle cx={75} cy={75} r={75} fill={theme[`color-${tone}-default`]} fillOpacity={0.15} />
      <Circle cx={122} cy={41} r={4.5} fill={theme['color-ornament-1']} />
      <Circle cx={28} cy={103} r={3.5} fill={theme['color-ornament-2']} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Artwork theme={theme} />
      </G>
    </Svg>
  );
}
