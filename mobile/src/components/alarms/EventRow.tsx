import type { DeviceEvent } from '@boiler/shared/contract/event';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { MODE_LOOK } from '../../constants/modes';
import { colors, radius, space } from '../../theme';
import { alarmCodeText, clockText } from '../../utils/format';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { Overline } from '../ui/Overline';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface Props {
  event: DeviceEvent;
  readerId: string | undefined;
  timeZone: string;
  /** Set on a day's first row. The rows of one day are drawn as one card. */
  dayTitle: string | undefined;
  endsDay: boolean;
}

interface Look {
  icon: IconName;
  color: string;
  about: string;
}

function lookOf({ event: { detail, by }, readerId }: Props): Look {
  const who =
    by && by.id === readerId ? t('alarms.you') : (by?.displayName ?? t('alarms.formerMember'));

  switch (detail.kind) {
    case 'alarm': {
      const code = alarmCodeText(detail.code);
      return detail.clearedAt
        ? {
            icon: 'check-circle',
            color: colors.good,
            about: t('alarms.about.clearedAlarm', { code }),
          }
        : { ...MODE_LOOK.alarm, about: t('alarms.about.raisedAlarm', { code }) };
    }
    case 'mode':
      return { ...MODE_LOOK[detail.mode], about: t('alarms.about.mode') };
    case 'command':
      return {
        icon: 'send',
        color: detail.outcome === 'accepted' ? colors.blue : colors.warning,
        about: t('alarms.about.command', { who }),
      };
    case 'refill': {
      const sensed = detail.change === 'sensed';
      const about = sensed ? t('alarms.about.sensedRefill') : t('alarms.about.refill', { who });
      return { icon: 'database', color: colors.secondary, about };
    }
  }
}

/** The line beneath already says "Alarm" or "Mode change", which the server's sentence repeats. */
function titleOf({ detail, text }: DeviceEvent): string {
  if (detail.kind === 'alarm') return detail.text || text;
  return detail.kind === 'mode' ? (detail.modeText ?? t(`common.mode.${detail.mode}`)) : text;
}

export function EventRow(props: Props) {
  const { event, timeZone, dayTitle, endsDay } = props;
  const { icon, color, about } = lookOf(props);
  const startsDay = dayTitle !== undefined;

  return (
    <View>
      {startsDay && (
        <Overline role="heading" aria-level={2} style={styles.day}>
          {dayTitle}
        </Overline>
      )}
      <View style={[styles.slice, startsDay && styles.top, endsDay && styles.bottom]}>
        {!startsDay && <Divider inset />}
        <Row accessible role="article" gap={space.lg} style={styles.row}>
          <Icon name={icon} color={color} />
          <View style={styles.words}>
            <Text weight="medium">{titleOf(event)}</Text>
            <Text variant="hint" color={colors.secondary}>
              {about}
            </Text>
          </View>
          <Text mono variant="hint" color={colors.secondary} maxScale={1.3}>
            {clockText(event.at, timeZone)}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: space.xl, marginBottom: space.md, marginLeft: space.xs },
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { paddingHorizontal: space.xl, paddingVertical: space.md },
  words: { flex: 1 },
});
