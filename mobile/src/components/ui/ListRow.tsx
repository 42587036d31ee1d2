import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, size, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  label: string;
  icon?: IconName;
  iconColor?: string;
  labelColor?: string;
  hint?: string;
  hintColor?: string;
  value?: string;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Without it the row only shows its value. */
  onPress?: () => void;
  disabled?: boolean;
}

/** A row of a `RowGroup`. The whole row is the target. */
export function ListRow({
  label,
  icon,
  iconColor,
  labelColor = colors.text,
  hint,
  hintColor = colors.secondary,
  value,
  trailing,
  onPress,
  disabled,
  ...accessibility
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={disabled ? colors.outline : iconColor} />}
      <Row spread style={styles.words}>
        <View style={styles.shrinking}>
          <Text weight="medium" color={disabled ? colors.secondary : labelColor}>
            {label}
          </Text>
          {hint !== undefined && (
            <Text variant="hint" color={hintColor}>
              {hint}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text mono variant="hint" color={colors.soft} style={styles.shrinking}>
            {value}
          </Text>
        )}
      </Row>
      {trailing ?? (onPress && !disabled && <Icon name="chevron-right" size={16} />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...accessibility}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row} {...accessibility}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
