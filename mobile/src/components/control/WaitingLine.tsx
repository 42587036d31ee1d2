import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** Shown from the tap until the controller has answered. */
export function WaitingLine({ action }: { action: string }) {
  return (
    <Row>
      <Spinner label={action} color={colors.warning} />
      <Text variant="hint" color={colors.warning} style={styles.text}>
        {t('control.waiting', { action })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
