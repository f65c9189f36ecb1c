import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Page, type PageProps } from '../components/Page';
import { Tappable } from '../components/Tappable';
import { useFarm } from '../hooks/useFarm';
import { Bell } from '../screens/notifications/Bell';
import { sizes } from '../theme';

/** The frame of a tab: the farm's name under the title, and the way to the user's other farms. */
export function TabPage({ actions, ...page }: Omit<PageProps, 'tab' | 'subtitle'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, actor } = useFarm();
  return (
    <Page
      {...page}
      tab
      subtitle={farm.name}
      actions={
        <>
          {actions}
          <Bell />
          <Tappable
            aria-label={t('common.switchFarm')}
            onPress={() => navigation.navigate('Farms')}
            style={styles.avatar}
          >
            <Avatar name={actor.name} />
          </Tappable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});
