import { LOGO } from '@domain/logo';
import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

export function Logo({ size, color = 'primary' }: { size: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Path d={LOGO.path} transform={LOGO.transform} fillRule="evenodd" fill={colors[color]} />
    </Svg>
  );
}
