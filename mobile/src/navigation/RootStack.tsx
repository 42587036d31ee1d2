import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { DeviceListScreen } from '../screens/DeviceListScreen';
import { stayConnected } from '../store/connectionStore';
import { colors } from '../theme';
import type { RootRoutes } from '../types/navigation.types';
import { DeviceTabs } from './DeviceTabs';
import { linking } from './linking';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.page, primary: colors.blue },
};

/** Everything behind Sign-in. */
export function RootStack() {
  useEffect(() => stayConnected(), []);

  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="DeviceList" component={DeviceListScreen} />
        <Stack.Screen name="Device" component={DeviceTabs} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
