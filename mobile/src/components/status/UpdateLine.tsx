import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { statusStore } from '../../store/statusStore';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';

interface Props {
  deviceId: string;
  busy: boolean;
  onPress: () => void;
}

/** For whoever cannot pull to refresh: a browser, a keyboard or a screen reader. */
export function UpdateLine({ deviceId, ...refresh }: Props) {
  const { momentOf } = useBoilerCalendar(deviceId);
  const moment = statusStore.useSelected(
    [deviceId],
    (snapshot) => snapshot && momentOf(snapshot.at),
  );
  return (
    <Row spread style={styles.line}>
      {moment && <Note text={t('status.lastUpdate', { moment })} />}
      <Button
        kind="quiet"
        icon="refresh-cw"
        label={t('status.refresh')}
        style={styles.button}
        {...refresh}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.xl },
  button: { marginLeft: 'auto' },
});
