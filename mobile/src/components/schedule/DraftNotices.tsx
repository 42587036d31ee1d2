import { t } from 'i18next';
import { useState } from 'react';
import type { WeekEditor } from '../../hooks/useWeekEditor';
import { conflictText } from '../../utils/scheduleText';
import { Banner } from '../ui/Banner';
import { ActionNotice } from './ActionNotice';
import { ConflictSheet } from './ConflictSheet';

/** Why the week cannot be changed, or that someone else has changed it meanwhile. */
export function DraftNotices({ editor }: { editor: WeekEditor }) {
  const [reviewing, setReviewing] = useState(false);
  const { refusal, conflict, saved, readOnly, faults } = editor;
  if (refusal !== undefined) {
    return <Banner tone="info" icon="lock" title={t('schedules.readOnly')} detail={refusal} />;
  }
  if (!conflict) return null;

  const review = { label: t('schedules.conflict.review'), onPress: () => setReviewing(true) };
  return (
    <>
      <ActionNotice
        tone="warning"
        {...conflictText(saved, conflict)}
        action={readOnly || faults.length > 0 ? undefined : review}
      />
      {reviewing && (
        <ConflictSheet editor={editor} conflict={conflict} onClose={() => setReviewing(false)} />
      )}
    </>
  );
}
