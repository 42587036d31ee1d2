import { setpointRange } from '@boiler/shared/rules/ranges';
import { OVERRIDE_KINDS, type OverrideKind } from '@boiler/shared/schedule/override';
import { isSwitchedOff } from '@boiler/shared/schedule/target';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { statusStore } from '../../store/statusStore';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { OverrideSheet } from './OverrideSheet';

const ICONS = { boost: 'zap', away: 'briefcase' } as const;

export function OverrideButtons({ editor }: { editor: WeekEditor }) {
  const { deviceId, circuit } = editor.key;
  const [opened, setOpened] = useState<OverrideKind | null>(null);
  const isOff = statusStore.useSelected(
    [deviceId],
    (status) => !status || isSwitchedOff(circuit, status.controlMode),
  );
  const limits = setpointRange(editor.device.capabilities, circuit);

  return (
    <Row spread>
      {OVERRIDE_KINDS.map((kind) => (
        <Button
          key={kind}
          kind="secondary"
          icon={ICONS[kind]}
          label={t(`schedules.override.kind.${kind}`)}
          disabled={editor.readOnly || isOff || !limits}
          onPress={() => setOpened(kind)}
          style={styles.button}
        />
      ))}
      {opened && limits && (
        <OverrideSheet
          editor={editor}
          kind={opened}
          limits={limits}
          onClose={() => setOpened(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 140 },
});
