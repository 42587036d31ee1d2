import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED: ViewStyle = { opacity: 0.7 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It is a button unless told otherwise, and shows the press. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />;
}
