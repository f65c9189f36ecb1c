import Svg, { Path } from 'react-native-svg';
import { logo } from '../assets/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${logo.size} ${logo.size}`} aria-hidden>
      {logo.paths.map((path) => (
        <Path key={path.d} fill="none" strokeLinecap="round" {...path} />
      ))}
    </Svg>
  );
}
