import { startDraft } from '@boiler/shared/schedule/draft';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { changeDraft, isUnderWay } from '../../store/draftStore';
import { size } from '../../theme';
import { dayNames } from '../../utils/scheduleText';
import { ConfirmSheet } from '../ConfirmSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { SaveButton } from './SaveButton';
import { SaveProgress } from './SaveProgress';

export function SaveBar({ editor }: { editor: WeekEditor }) {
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
      {discarding && (
        <ConfirmSheet
          title={t('schedules.discard.title')}
          consequence={t('schedules.discard.detail', { days: dayNames(editor.editedDays) })}
          confirmLabel={t('schedules.discard.confirm')}
          onConfirm={() => Promise.resolve(changeDraft(editor.key, () => startDraft(editor.saved)))}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.button },
  button: { minWidth: 96 },
  halfWidth: { flexGrow: 1 },
});
