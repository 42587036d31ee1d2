import { Gesture } from 'react-native-gesture-handler';
import { useTabs } from '../../hooks/useTabs';

/** A finger that goes sideways first reads the chart. One that goes up or down first scrolls the page. */
const SIDEWAYS_DP = 4;
const UPRIGHT_DP = 10;

/** Reports where a tap or a sideways drag is, and keeps the tabs from swiping meanwhile. */
export function useScrub(onScrub: (x: number) => void) {
  const { lockSwipe } = useTabs();
  const drag = Gesture.Pan()
    .withTestId('history-scrub')
    .runOnJS(true)
    .activeOffsetX([-SIDEWAYS_DP, SIDEWAYS_DP])
    .failOffsetY([-UPRIGHT_DP, UPRIGHT_DP])
    .onBegin(() => lockSwipe(true))
    .onUpdate(({ x }) => onScrub(x))
    .onFinalize(() => lockSwipe(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SIDEWAYS_DP)
    .onStart(({ x }) => onScrub(x));
  return Gesture.Race(drag, tap);
}
