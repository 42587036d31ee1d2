import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import { useLayout } from '../../hooks/useLayout';
import { SaveButton } from '../schedule/SaveButton';
import { SaveProgress } from '../schedule/SaveProgress';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { CopySheet } from './CopySheet';

export function EditorFooter({ editor }: { editor: DayEditor }) {
  const { largeText } = useLayout();
  const [copying, setCopying] = useState(false);
  const { week, faults, typing } = editor;

  return (
    <>
      {(week.editedDays.length > 0 || week.save) && <SaveProgress editor={week} />}
      <Row style={styles.buttons}>
        <Button
          kind="secondary"
          icon={largeText ? undefined : 'copy'}
          label={t('dayEditor.copy.action')}
          disabled={week.readOnly || faults.length > 0 || typing.hasProblem}
          onPress={() => setCopying(typing.settle())}
          style={styles.button}
        />
        <SaveButton editor={week} typing={typing} style={styles.button} />
      </Row>
      {copying && <CopySheet editor={editor} onClose={() => setCopying(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: 0 },
});
