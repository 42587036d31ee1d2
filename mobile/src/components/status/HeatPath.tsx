import type { Output } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { statusStore } from '../../store/statusStore';
import { space } from '../../theme';
import { Card } from '../ui/Card';
import { Overline } from '../ui/Overline';
import { Row } from '../ui/Row';
import { BurnerRing } from './BurnerRing';
import { OutputChip } from './OutputChip';
import { CHIP_GAP, Pipes, PIPES_WIDTH } from './Pipes';
import type { ChartingProps } from './status.types';

const INTO: Output[] = ['feeder', 'igniter', 'fan'];
const OUT_OF: Output[] = ['chPump', 'dhwPump', 'mixer'];
/** With larger text than this the chips outgrow their pipes, so the path runs downwards instead. */
const LARGEST_DRAWN_SCALE = 1.1;

/** The six outputs in the order that the heat takes: fuel and air, the burner, the pumps. */
export function HeatPath(props: ChartingProps) {
  const { deviceId, stale } = props;
  const stacked = useFontScale() > LARGEST_DRAWN_SCALE;
  const outputs = statusStore.useSelected([deviceId], (snapshot) => snapshot?.outputs ?? {});

  const chips = (side: Output[]) =>
    side.map((output) => (
      <OutputChip
        key={output}
        output={output}
        running={outputs[output]}
        stale={stale}
        wide={stacked}
      />
    ));
  const flows = (side: Output[]) => side.map((output) => outputs[output]);
  const intoTitle = <Overline>{t('status.path.into')}</Overline>;
  const outOfTitle = <Overline>{t('status.path.outOf')}</Overline>;

  if (stacked) {
    return (
      <Card>
        {intoTitle}
        {chips(INTO)}
        <BurnerRing {...props} />
        {outOfTitle}
        {chips(OUT_OF)}
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row spread style={styles.titles}>
        {intoTitle}
        {outOfTitle}
      </Row>
      <View style={styles.path}>
        <View style={styles.side}>{chips(INTO)}</View>
        <View style={styles.middle}>
          <Pipes into={flows(INTO)} outOf={flows(OUT_OF)} stale={stale} />
          <BurnerRing {...props} />
        </View>
        <View style={styles.side}>{chips(OUT_OF)}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
  titles: { paddingHorizontal: space.xs },
  path: { flexDirection: 'row' },
  side: { flex: 1, gap: CHIP_GAP },
  middle: { width: PIPES_WIDTH, justifyContent: 'center' },
});
