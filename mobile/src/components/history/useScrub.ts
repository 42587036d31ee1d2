import type { MaterialTopTabNavigationProp } from '@react-navigation/material-top-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { Gesture } from 'react-native-gesture-handler';

/** A finger that goes sideways first reads the chart. One that goes up or down first scrolls the page. */
const SIDEWAYS_DP = 4;
const UPRIGHT_DP = 10;

/** Reports where a tap or a sideways drag is, and keeps the tabs from swiping meanwhile. */
export function useScrub(onScrub: (x: number) => void) {
  const tab = useNavigation<MaterialTopTabNavigationProp<ParamListBase>>();
  const drag = Gesture.Pan()
    .withTestId('history-scrub')
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_DP, SIDEWAYS_DP])
    .failOffsetY([-UPRIGHT_DP, UPRIGHT_DP])
    .onBegin(() => tab.setOptions({ swipeEnabled: false }))
    .onUpdate(({ x }) => onScrub(x))
    .onFinalize(() => tab.setOptions({ swipeEnabled: true }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SIDEWAYS_DP)
    .onStart(({ x }) => onScrub(x));
  return Gesture.Race(drag, tap);
}
