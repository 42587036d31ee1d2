import { t } from 'i18next';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { isUnderWay, saveDraft } from '../../store/draftStore';
import { Button } from '../ui/Button';
import { ConflictSheet } from './ConflictSheet';

interface Props {
  editor: WeekEditor;
  /** The state of the day editor's fields, where there are any. */
  typing?: { isPending: boolean; hasProblem: boolean; settle: () => boolean };
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ editor, typing, style }: Props) {
  const [reviewing, setReviewing] = useState(false);
  const { key, editedDays, faults, conflict, save, readOnly } = editor;
  const isBlocked = readOnly || faults.length > 0 || typing?.hasProblem;
  const isEdited = editedDays.length > 0 || typing?.isPending;

  function onPress() {
    if (typing && !typing.settle()) return;
    if (conflict) setReviewing(true);
    else void saveDraft(key);
  }

  return (
    <>
      <Button
        label={t('common.save')}
        icon={isBlocked ? 'lock' : undefined}
        busy={isUnderWay(save)}
        disabled={!isUnderWay(save) && (isBlocked || !isEdited)}
        onPress={onPress}
        style={style}
      />
      {reviewing && conflict && (
        <ConflictSheet editor={editor} conflict={conflict} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
