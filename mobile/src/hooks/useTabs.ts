import type { MaterialTopTabNavigationProp } from '@react-navigation/material-top-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { TabName, TabRoutes } from '../types/navigation.types';

/** For what is drawn inside one of a boiler's tabs. */
export function useTabs() {
  const navigation = useNavigation<MaterialTopTabNavigationProp<TabRoutes>>();
  return useMemo(
    () => ({
      open: (tab: TabName) => navigation.navigate(tab),
      /** Keeps a sideways drag, such as along a chart, from also swiping the tab. */
      lockSwipe: (locked: boolean) => navigation.setOptions({ swipeEnabled: !locked }),
    }),
    [navigation],
  );
}
