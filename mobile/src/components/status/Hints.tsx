import type { Hint } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { statusStore } from '../../store/statusStore';
import { colors, space } from '../../theme';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Overline } from '../ui/Overline';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { graphicInk, textInk } from './ink';
import type { PartProps } from './status.types';

const ICONS: Record<Hint, IconName> = {
  frostRisk: 'cloud-snow',
  onButCold: 'thermometer',
  manyIgnitions: 'repeat',
};

/** Quiet on purpose: no red, no edge and no code, so that none is taken for the boiler's own alarm. */
export function Hints({ deviceId, stale }: PartProps) {
  const hints = statusStore.useSelected([deviceId], (snapshot) => snapshot?.hints ?? []);
  if (hints.length === 0) return null;
  return (
    <Card>
      <Overline role="heading" aria-level={2}>
        {t('status.hint.label', { count: hints.length })}
      </Overline>
      {hints.map((hint) => (
        <Row accessible key={hint} gap={space.lg}>
          <Icon name={ICONS[hint]} size={20} color={graphicInk(stale, colors.blue)} />
          <View style={styles.words}>
            <Text weight="bold" color={textInk(stale)}>
              {t(`status.hint.${hint}.title`)}
            </Text>
            <Text variant="hint" color={colors.secondary}>
              {t(`status.hint.${hint}.advice`)}
            </Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
