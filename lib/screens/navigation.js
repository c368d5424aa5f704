import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../controls/theme';
import {useIsActive, useSelectedId} from '../state/selectors';
import BackdropScreen from './backdrop';
import BoardScreen from './board';
import GuideScreen from './guide';
import Tabs from './tabs';

const Stack = createNativeStackNavigator();

export default function Navigation() {
  const {t} = useTranslation();
  const {dark, ground, card, line, text, primary} = useTheme();
  const active = useIsActive(useSelectedId());

  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        background: ground,
        border: line,
        card,
        text,
        primary,
      },
    };
  }, [dark, ground, card, line, text, primary]);

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{formatter: () => t('screens.appName')}}
    >
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {active ? (
          <Stack.Screen
            name="Board"
            component={BoardScreen}
            options={{animation: 'none', gestureEnabled: false}}
          />
        ) : (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              options={{animation: 'none'}}
            />
            <Stack.Screen name="Guide" component={GuideScreen} />
          </>
        )}
        {/* The key closes the picker when the screen under it goes. */}
        <Stack.Screen
          name="Backdrop"
          navigationKey={active ? 'board' : 'tabs'}
          component={BackdropScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
