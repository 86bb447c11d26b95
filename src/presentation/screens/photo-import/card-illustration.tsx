import { useColors } from '@presentation/theme/theme';
import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** A recipe card in a viewfinder. */
export function CardIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 240 180">
      <Rect x={10} y={10} width={220} height={160} rx={18} fill={colors.primaryContainer} />
      <G transform="rotate(-4 120 90)" fill="none" strokeLinecap="round">
        <Rect x={42} y={36} width={156} height={108} rx={8} fill={colors.surface} stroke={colors.divider} />
        <Path d="M60 58h62" stroke={colors.primary} strokeWidth={7} />
        <Path d="M58 80h10M58 95h14M58 110h8" stroke={colors.primary} strokeWidth={4} />
        <Path
          d="M77 80h58M81 95h76M75 110h44M58 125h122"
          stroke={colors.outline}
          strokeWidth={4}
          opacity={0.55}
        />
      </G>
      <Path
        d="M2 42V26A24 24 0 0 1 26 2h16M198 2h16a24 24 0 0 1 24 24v16M238 138v16a24 24 0 0 1-24 24h-16M42 178H26a24 24 0 0 1-24-24v-16"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
