import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

export type IconName = keyof typeof Feather.glyphMap | 'flame';

/** Feather has no flame, so this one is drawn on its 24-unit grid. */
const FLAME =
  'M12 2.5c.8 3.6 7 6.6 7 12a7 7 0 0 1-14 0c0-2.2 1-3.9 2.4-5.3.3 1.3.9 2.1 1.8 2.5C9 8.2 9.8 5 12 2.5z' +
  'M12 21.5a2.9 2.9 0 0 1-2.9-2.9c0-1.7 1.6-2.7 2.9-4.3 1.3 1.6 2.9 2.6 2.9 4.3a2.9 2.9 0 0 1-2.9 2.9z';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever an icon means is also said in words or in a label. */
export function Icon({ name, size = 18, color = colors.secondary }: Props) {
  return (
    <View aria-hidden>
      {name === 'flame' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={FLAME} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={color} />
      )}
    </View>
  );
}
