import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, size, space, tint } from '../../theme';
import { haptics } from '../../utils/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Where the label is too short to be read aloud, such as "7 d". */
  spoken?: string;
  icon?: IconName;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Separate pills in place of one joined bar. */
  chips?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a few. Segments wrap onto further lines where large text needs them. */
export function Segmented<Value extends string | number>(props: Props<Value>) {
  const { label, segments, value, onChange, chips, style } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, chips ? styles.chips : styles.bar, style]}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const color = chosen ? colors.blue : colors.secondary;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.spoken ?? segment.label}
            aria-checked={chosen}
            onPress={() => {
              haptics.tick();
              onChange(segment.value);
            }}
            style={[
              styles.segment,
              chips ? styles.chip : styles.joined,
              chosen && { borderColor: color, backgroundColor: tint(color, 'selection') },
            ]}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <Text variant="hint" weight={chosen ? 'bold' : 'medium'} color={color}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  chips: { gap: space.xs },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
  },
  // Its border lies over the bar's, so the bar is no taller than its segments.
  joined: { margin: -1, borderColor: 'transparent', borderRadius: radius.control },
  chip: { backgroundColor: colors.card, borderColor: colors.border, borderRadius: radius.pill },
});
