import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/shared/theme';

/** The app icon's drawing: a chart on a plate. */
export function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Circle cx={50} cy={50} r={44} stroke={colors.accent} strokeWidth={8} />
      <Path d="M33 66V54M50 66V44M67 66V34" stroke={colors.text} strokeWidth={9} />
    </Svg>
  );
}
