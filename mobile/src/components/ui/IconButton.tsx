import { StyleSheet } from 'react-native';
import { colors, size } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color = colors.soft, style, ...rest }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={20} color={rest.disabled ? colors.outline : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
