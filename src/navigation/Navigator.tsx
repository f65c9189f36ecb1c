import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { colours } from '../theme';
import { arrive, navigationRef } from './open-farm';
import type { AppRoutes } from './screens';
import type { ScreensOf } from './types';
import { whileLoading } from './whileLoading';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.primary,
    background: colours.page,
    text: colours.text,
    border: colours.border,
    notification: colours.error,
  },
};

interface Props {
  screens: Partial<ScreensOf<AppRoutes>>;
  first: keyof AppRoutes;
}

export function Navigator({ screens, first }: Props) {
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }} onReady={arrive}>
      <Stack.Navigator
        initialRouteName={first}
        screenLayout={whileLoading}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
