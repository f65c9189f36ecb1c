import type { Stationery } from '../../../../domain/reports/paper';
import { colours, tones } from '../../../theme';

export const inks: Stationery['inks'] = {
  text: colours.text,
  soft: colours.soft,
  brand: colours.primaryDark,
  tint: colours.primaryLight,
  fill: colours.borderStrong,
  rule: colours.borderStrong,
  ground: colours.ground,
  white: colours.card,
  alert: tones.warning.ink,
  alertTint: tones.warning.tint,
};
