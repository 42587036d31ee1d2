import { MINUTE_MS } from '@boiler/shared/clock';
import type { Mode } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBoilerCalendar } from '../../hooks/useBoilerCalendar';
import { useNow } from '../../hooks/useNow';
import { colors, size, space } from '../../theme';
import { spanText } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ModePill } from './ModePill';
import type { PartProps } from './status.types';
import { spokenFacts } from './wording';

interface Props extends PartProps {
  mode: Mode;
  since: string | null;
}

/** The mode and how long it has lasted. A tap explains it. */
export function ModeButton({ deviceId, stale, mode, since }: Props) {
  const [explaining, setExplaining] = useState(false);
  const { momentOf } = useBoilerCalendar(deviceId);
  const now = useNow(MINUTE_MS);

  const state = t(`common.mode.${mode}`);
  // Nobody knows whether a stale mode still lasts.
  const lastedMs = since === null || stale ? 0 : now - Date.parse(since);
  const lasted = lastedMs >= MINUTE_MS && t('status.lasted', { span: spanText(lastedMs) });
  const spoken = stale
    ? t('status.was', { state })
    : spokenFacts(t('status.mode.name'), state, lasted);

  return (
    <>
      <Touchable
        aria-label={spoken}
        accessibilityHint={t('status.mode.explain')}
        onPress={() => setExplaining(true)}
        style={styles.button}
      >
        <ModePill mode={mode} stale={stale} />
        <Row gap={space.xs}>
          {lasted && (
            <Text variant="hint" color={colors.secondary}>
              {lasted}
            </Text>
          )}
          <Icon name="info" size={14} />
        </Row>
      </Touchable>
      {explaining && (
        <Sheet
          title={state}
          subtitle={since ? t('status.mode.since', { moment: momentOf(since) }) : undefined}
          onClose={() => setExplaining(false)}
        >
          <Text color={colors.soft}>{t(`status.mode.${mode}`)}</Text>
        </Sheet>
      )}
    </>
  );
}

/** The target reaches past the pill, without making the line taller. */
const OVERHANG = (size.target - size.pill) / 2;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    columnGap: space.md,
    paddingVertical: OVERHANG,
    marginVertical: -OVERHANG,
  },
});
