import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const PRESSED: ViewStyle = { opacity: 0.7 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser only buttons hear the space bar, which is also how a choice is made by keyboard. */
const pressedBySpace = ({ onPress, disabled }: TouchableProps) => ({
  onKeyDown(event: GestureResponderEvent & { key?: string }) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  },
});

/** Anything that can be tapped. It is a button unless told otherwise, and shows the press. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED]}
      {...(role !== 'button' && pressedBySpace(rest))}
      {...rest}
    />
  );
}
