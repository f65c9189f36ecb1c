import type { ParseKeys } from 'i18next';
import type { Ability } from '../../../domain/permissions';
import type { IconName } from '../../components/Icon';
import type { AppRoutes } from '../../navigation/screens';
import type { Tone } from '../../theme';

interface Entry {
  route: keyof AppRoutes;
  title: ParseKeys;
  icon: IconName;
  needs?: Ability;
}

export const menu: { title: ParseKeys; tone: Tone; entries: Entry[] }[] = [
  {
    title: 'common.menu.tools',
    tone: 'teal',
    entries: [
      { route: 'TankMix', title: 'tankMix.title', icon: 'calculator-outline' },
      { route: 'Products', title: 'catalogue.products', icon: 'flask-outline' },
      { route: 'Templates', title: 'catalogue.templates', icon: 'copy-outline', needs: 'recommend' },
    ],
  },
  {
    title: 'common.menu.results',
    tone: 'violet',
    entries: [
      { route: 'Overview', title: 'farm.overview.title', icon: 'pie-chart-outline' },
      { route: 'Economics', title: 'economics.title', icon: 'cash-outline', needs: 'seeMoney' },
      { route: 'Reports', title: 'audit.reports', icon: 'document-text-outline' },
    ],
  },
  {
    title: 'common.menu.farm',
    tone: 'primary',
    entries: [
      { route: 'Members', title: 'farm.members.title', icon: 'people-outline' },
      { route: 'Seasons', title: 'farm.season.title', icon: 'calendar-outline' },
      { route: 'Operators', title: 'farm.operator.title', icon: 'id-card-outline' },
      { route: 'Assets', title: 'farm.asset.title', icon: 'construct-outline' },
      { route: 'FarmDetails', title: 'farm.details', icon: 'home-outline' },
    ],
  },
  {
    title: 'common.menu.you',
    tone: 'soil',
    entries: [{ route: 'Settings', title: 'account.settings.title', icon: 'settings-outline' }],
  },
];
