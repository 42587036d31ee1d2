import type { Alarm } from '@boiler/shared/contract/alarm';
import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { colors, space } from '../../theme';
import { alarmCodeText } from '../../utils/format';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { graphicInk, textInk } from './ink';
import { ModePill } from './ModePill';
import type { PartProps } from './status.types';

interface Props extends PartProps {
  alarms: Alarm[];
  /** What can be done about them, at the card's foot. */
  children?: ReactNode;
}

/** Active alarms, each with its code, its time and what to check. */
export function AlarmCard({ deviceId, stale, alarms, children }: Props) {
  const { momentOf } = useBoilerCalendar(deviceId);
  const [first] = alarms;
  if (!first) return null;

  const isAlone = alarms.length === 1;
  const stamp = ({ code, raisedAt }: Alarm) => (
    <Text mono variant="hint" color={textInk(stale, colors.soft)}>
      {t('status.alarm.codeAndTime', {
        code: alarmCodeText(code),
        moment: momentOf(raisedAt),
      })}
    </Text>
  );

  return (
    <Card edge={graphicInk(stale, colors.red)} wash={stale ? undefined : colors.red}>
      <Row spread>
        <ModePill
          mode="alarm"
          stale={stale}
          text={t('status.alarm.count', { count: alarms.length })}
        />
        {isAlone && stamp(first)}
      </Row>
      {alarms.map((alarm) => (
        <Fragment key={alarm.id}>
          {alarm !== first && <Divider />}
          <View accessible role="alert" aria-live="polite" style={{ gap: space.xs }}>
            <Text
              variant={isAlone ? 'title' : 'lead'}
              weight="bold"
              color={textInk(stale)}
              maxScale={1.6}
            >
              {alarm.text}
            </Text>
            {!isAlone && stamp(alarm)}
            <Text variant="hint" color={textInk(stale, colors.soft)}>
              {alarm.advice ?? t('status.alarm.noAdvice')}
            </Text>
          </View>
        </Fragment>
      ))}
      {children}
    </Card>
  );
}
