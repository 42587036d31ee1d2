import type { AccessibilityActionEvent } from 'react-native';
import type { Direction } from './StepButton';

const KEY_DIRECTIONS: Record<string, Direction | undefined> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};

export interface Adjustable {
  name: string;
  value: number;
  min: number;
  max: number;
  /** The value with its unit, as a screen reader should say it. */
  spoken: string;
  disabled?: boolean;
  onStep: (direction: Direction) => void;
}

/** Props that let a screen reader's swipe, or an arrow key in a browser, step a view's value. */
export function adjustableProps({ name, value, min, max, spoken, disabled, onStep }: Adjustable) {
  function step(direction: Direction) {
    if (!disabled && (direction > 0 ? value < max : value > min)) onStep(direction);
  }

  return {
    accessible: true,
    focusable: !disabled,
    role: 'slider' as const,
    'aria-label': name,
    'aria-disabled': disabled,
    'aria-valuenow': value,
    'aria-valuemin': Math.min(min, value),
    'aria-valuemax': Math.max(max, value),
    'aria-valuetext': spoken,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const direction = KEY_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      step(direction);
    },
  };
}
