import Svg, { Path } from 'react-native-svg';

import { LOGO } from '@/constants/logo';
import { PALETTES } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export function Logo({ size }: { size: number }) {
  const { accent } = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`} aria-hidden>
      <Path d={LOGO.sun} fill={PALETTES.night.normal.fair} />
      <Path d={LOGO.fish} fill={accent} fillRule="evenodd" />
      <Path d={LOGO.surface} stroke={accent} strokeWidth={LOGO.stroke} strokeLinecap="round" />
    </Svg>
  );
}
