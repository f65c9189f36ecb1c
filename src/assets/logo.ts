import type { Drawing } from '../../domain/reports/paper';
import { colours } from '../theme';

/** A fieldfare over furrows. `icon.svg` is the same drawing, for the app icon. */
export const logo: Drawing = {
  size: 96,
  paths: [
    {
      fill: colours.primary,
      d: 'M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22h-52a22 22 0 0 1 -22 -22v-52a22 22 0 0 1 22 -22z',
    },
    {
      fill: colours.onDark,
      d: 'M79 27l-9 3c1 17-8 28-24 28-5 0-9-1-13-3l-18 5-2-6c14-5 27-13 37-25 1-7 6-10 11-10 4 0 7 2 9 6z',
    },
    { fill: colours.borderStrong, d: 'M56 35c3 9-6 17-27 16 10-5 17-10 22-16 2-2 4-2 5 0z' },
    { stroke: colours.primaryDark, strokeWidth: 3.6, d: 'M63 26h0.01' },
    { stroke: colours.onDark, strokeWidth: 2.2, d: 'M46 57l2 11M53 56l3 12' },
    { stroke: colours.borderStrong, strokeWidth: 3.5, d: 'M16 73c21-6 43-6 64 0M24 81c16-4 32-4 48 0' },
  ],
};
