import { startDraft } from '@boiler/shared/schedule/draft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { changeDraft, isUnderWay } from '../../store/draftStore';
import { size } from '../../theme';
import { dayNames } from '../../utils/scheduleText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SaveButton } from './SaveButton';
import { SaveProgress } from './SaveProgress';

export function SaveBar({ editor }: { editor: WeekEditor }) {
  const { t } = useTranslation();
  const { largeText } = useLayout();
  const [discarding, setDiscarding] = useState(false);
  const buttonStyle = largeText ? styles.halfWidth : styles.button;

  return (
    <>
      {largeText && <SaveProgress editor={editor} />}
      <Row style={!largeText && styles.bar}>
        {!largeText && <SaveProgress stacked editor={editor} />}
        {editor.editedDays.length > 0 && (
          <>
            <Button
              kind="secondary"
              label={t('schedules.discard.action')}
              disabled={editor.readOnly || isUnderWay(editor.save)}
              onPress={() => setDiscarding(true)}
              style={buttonStyle}
            />
            <SaveButton editor={editor} style={buttonStyle} />
          </>
        )}
      </Row>
      {discarding && <DiscardSheet editor={editor} onClose={() => setDiscarding(false)} />}
    </>
  );
}

function DiscardSheet({ editor, onClose }: { editor: WeekEditor; onClose: () => void }) {
  const { t } = useTranslation();
  function discard() {
    onClose();
    changeDraft(editor.key, () => startDraft(editor.saved));
  }

  return (
    <Sheet
      title={t('schedules.discard.title')}
      subtitle={t('schedules.discard.detail', { days: dayNames(editor.editedDays) })}
      onClose={onClose}
    >
      <Button kind="danger" label={t('schedules.discard.confirm')} onPress={discard} />
      <Button kind="secondary" label={t('schedules.discard.keep')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.button },
  button: { minWidth: 96 },
  halfWidth: { flexGrow: 1 },
});
