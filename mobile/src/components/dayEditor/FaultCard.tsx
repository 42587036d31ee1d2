import { fixesFor, type Fix, type FixKind } from '@boiler/shared/schedule/fixes';
import type { Fault } from '@boiler/shared/schedule/validate';
import { dayAfter, toWallTime, type Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DayEditor } from '../../hooks/useDayEditor';
import { colors, size, space } from '../../theme';
import { setpointText } from '../../utils/format';
import { haptics } from '../../utils/haptics';
import { shortDayName, timesText } from '../../utils/scheduleText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const FIX_ICONS: Record<FixKind, IconName> = {
  endFirstEarlier: 'chevrons-left',
  startSecondLater: 'chevrons-right',
  makeRoom: 'scissors',
  merge: 'link-2',
  splitAtMidnight: 'scissors',
  endAtMidnight: 'moon',
  swapTimes: 'repeat',
  lengthen: 'chevrons-right',
  remove: 'trash-2',
};

/** The times that a fix gives, a line each. A split's two lines name their days. */
function resultText({ kind, result }: Fix, day: Day): string {
  const dayOf = (line: number) =>
    kind === 'splitAtMidnight' ? `${shortDayName(dayAfter(day, line))} ` : '';
  return result.map((interval, line) => dayOf(line) + timesText(interval)).join('\n');
}

/** Names a fault, and offers each way out of it with the times that it would give. */
export function FaultCard({ editor, fault }: { editor: DayEditor; fault: Fault }) {
  const { draft, scale, readOnly } = editor.week;
  const { start, end } = 'span' in fault ? fault.span : { start: 0, end: 0 };

  const name = t(`dayEditor.fault.${fault.kind}`, {
    start: toWallTime(start),
    end: toWallTime(end),
  });
  useAnnouncement(name);

  return (
    <Card edge={colors.red} style={styles.card}>
      <Row accessible role="alert" aria-live="assertive" style={styles.line}>
        <Icon name="alert-circle" size={16} color={colors.red} />
        <Text weight="bold" style={styles.words}>
          {name}
        </Text>
      </Row>
      {(readOnly ? [] : fixesFor(draft.days, fault)).map((fix) => (
        <Fragment key={fix.kind}>
          <Divider />
          <Touchable
            onPress={() => {
              haptics.tap();
              editor.edit(() => fix.week);
            }}
            style={styles.line}
          >
            <Icon name={FIX_ICONS[fix.kind]} size={16} color={colors.blue} />
            <Row spread style={styles.words}>
              <Text weight="bold" color={colors.blue} style={styles.name}>
                {t(`dayEditor.fix.${fix.kind}`, {
                  value: setpointText(fix.result[0]?.setC ?? null, scale.unit),
                })}
              </Text>
              <Text mono variant="hint" color={colors.secondary}>
                {resultText(fix, fault.day)}
              </Text>
            </Row>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingLeft: space.lg, paddingRight: space.lg },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  name: { flexShrink: 1 },
});
