import type { Output } from '@boiler/shared/contract/status';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { textInk } from './ink';
import { useRoomyColumn } from './useRoomyColumn';
import { spokenFacts } from './wording';

export const CHIP_HEIGHT = 40;

const ICONS: Record<Output, IconName> = {
  feeder: 'chevrons-right',
  igniter: 'zap',
  fan: 'wind',
  chPump: 'home',
  dhwPump: 'droplet',
  mixer: 'shuffle',
};

interface Props {
  output: Output;
  /** Undefined where the boiler does not say, which is not off. */
  running: boolean | undefined;
  stale: boolean;
  /** It has the card's whole width, so its name and state share a line. */
  wide: boolean;
}

export const OutputChip = memo(function OutputChip({ output, running, stale, wide }: Props) {
  const roomy = useRoomyColumn();
  const state = running === undefined ? 'unknown' : running ? 'on' : 'off';
  const name = t(`status.path.output.${output}`);
  const word = t(`status.path.${stale ? 'was' : 'is'}.${state}`);
  const grey = stale || !running;
  const accent = textInk(grey, colors.heat);

  return (
    <Row
      accessible
      role="group"
      aria-label={spokenFacts(name, word)}
      gap={space.sm}
      style={[
        styles.chip,
        running && { backgroundColor: tint(accent, 'fill'), borderColor: tint(accent, 'border') },
        state === 'unknown' && styles.unknown,
      ]}
    >
      {(roomy || wide) && <Icon name={ICONS[output]} size={15} color={accent} />}
      <View style={[styles.words, wide && styles.oneLine]}>
        <Text variant="hint" weight="medium" color={textInk(grey)}>
          {name}
        </Text>
        <Text mono variant="caption" weight="bold" color={accent}>
          {word}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: CHIP_HEIGHT,
    paddingLeft: space.md,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.chip,
  },
  unknown: { borderStyle: 'dashed' },
  words: { flex: 1 },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
});
