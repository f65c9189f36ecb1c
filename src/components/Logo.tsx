import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colours } from '../theme';

/** A fieldfare over furrows. `src/assets/icon.svg` is the same drawing, for the app icon. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={colours.primary} />
      <Path
        fill={colours.onDark}
        d="M79 27l-9 3c1 17-8 28-24 28-5 0-9-1-13-3l-18 5-2-6c14-5 27-13 37-25 1-7 6-10 11-10 4 0 7 2 9 6z"
      />
      <Path fill={colours.borderStrong} d="M56 35c3 9-6 17-27 16 10-5 17-10 22-16 2-2 4-2 5 0z" />
      <Circle cx={63} cy={26} r={1.8} fill={colours.primaryDark} />
      <Path stroke={colours.onDark} strokeWidth={2.2} strokeLinecap="round" d="M46 57l2 11M53 56l3 12" />
      <Path
        stroke={colours.borderStrong}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
        d="M16 73q32-9 64 0M24 81q24-6 48 0"
      />
    </Svg>
  );
}
