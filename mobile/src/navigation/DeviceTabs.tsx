import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { t } from 'i18next';
import { useEffect, useState, type ComponentType } from 'react';
import { Platform, useWindowDimensions, type ViewStyle } from 'react-native';
import { DeviceTabBar } from '../components/DeviceTabBar';
import { LivePill } from '../components/LivePill';
import { MissingDevice } from '../components/MissingDevice';
import { IconButton } from '../components/ui/IconButton';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { AlarmsScreen } from '../screens/AlarmsScreen';
import { ControlScreen } from '../screens/ControlScreen';
import { PelletsScreen } from '../screens/PelletsScreen';
import { SchedulesScreen } from '../screens/SchedulesScreen';
import { StatusScreen } from '../screens/StatusScreen';
import { deviceStore } from '../store/deviceStore';
import { keepOfflineCopy } from '../store/offlineCopy';
import type { ScreenProps, TabName, TabProps, TabRoutes } from '../types/navigation.types';
import { TabScene } from './TabScene';

const Tabs = createMaterialTopTabNavigator<TabRoutes>();

const TABS: [TabName, ComponentType<TabProps>][] = [
  ['Status', StatusScreen],
  ['Control', ControlScreen],
  ['Alarms', AlarmsScreen],
  ['Schedules', SchedulesScreen],
  ['Pellets', PelletsScreen],
];

/** A browser scrolls even a hidden overflow to show what has focus, which leaves the tabs askew. */
const NEVER_SCROLLED = Platform.select({ web: { overflow: 'clip' } }) as ViewStyle | undefined;

export function DeviceTabs({ route, navigation }: ScreenProps<'Device'>) {
  const { deviceId } = route.params;
  const { width } = useWindowDimensions();
  const [swiping, setSwiping] = useState(false);
  const name = deviceStore.useSelected([], (all) => all?.find(({ id }) => id === deviceId)?.name);
  const isListed = name !== undefined;
  useEffect(() => (isListed ? keepOfflineCopy(deviceId) : undefined), [deviceId, isListed]);
  if (!isListed) return <MissingDevice />;

  return (
    <>
      <ScreenHeader title={name}>
        <LivePill deviceId={deviceId} />
        <IconButton
          icon="settings"
          label={t('devices.settings')}
          onPress={() => navigation.navigate('DeviceSettings', { deviceId })}
        />
      </ScreenHeader>
      <Tabs.Navigator
        key={deviceId}
        // Back leaves the boiler, however many of its tabs were looked at.
        backBehavior="none"
        style={NEVER_SCROLLED}
        initialLayout={{ width }}
        screenOptions={{ lazy: true }}
        screenListeners={{ swipeStart: () => setSwiping(true), swipeEnd: () => setSwiping(false) }}
        tabBar={(bar) => <DeviceTabBar deviceId={deviceId} {...bar} />}
      >
        {TABS.map(([tab, Screen]) => (
          <Tabs.Screen key={tab} name={tab}>
            {() => (
              <TabScene swiping={swiping}>
                <Screen deviceId={deviceId} />
              </TabScene>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </>
  );
}
