import { CIRCUITS, type Circuit } from '@boiler/shared/contract/common';
import { isEmptyWeek } from '@boiler/shared/schedule/edit';
import { t } from 'i18next';
import { useState } from 'react';
import { OfflineBanner } from '../components/OfflineBanner';
import { ActiveOverride } from '../components/schedule/ActiveOverride';
import { CircuitNotices } from '../components/schedule/CircuitNotices';
import { DraftNotices } from '../components/schedule/DraftNotices';
import { OverrideButtons } from '../components/schedule/OverrideButtons';
import { SaveBar } from '../components/schedule/SaveBar';
import { Starters } from '../components/schedule/Starters';
import { WeekCard } from '../components/schedule/WeekCard';
import { WeekLoading } from '../components/schedule/WeekLoading';
import { WeekNotes } from '../components/schedule/WeekNotes';
import { Page } from '../components/ui/Page';
import { Segmented } from '../components/ui/Segmented';
import { useWeekEditor } from '../hooks/useWeekEditor';
import type { TabProps } from '../types/navigation.types';

const CIRCUIT_ICONS = { ch: 'home', dhw: 'droplet' } as const;

export function SchedulesScreen({ deviceId }: TabProps) {
  const [circuit, setCircuit] = useState<Circuit>('ch');
  const editor = useWeekEditor({ deviceId, circuit });
  const other = useWeekEditor({ deviceId, circuit: circuit === 'ch' ? 'dhw' : 'ch' });
  const otherIsEdited = other !== null && other.editedDays.length > 0;
  const hasNews = editor && (editor.editedDays.length > 0 || editor.save !== undefined);

  const segments = CIRCUITS.map((value) => {
    const name = t(`common.circuit.${value}`);
    const isUnsaved = value !== circuit && otherIsEdited;
    const label = isUnsaved ? t('schedules.circuitEdited', { name }) : name;
    return { value, label, icon: CIRCUIT_ICONS[value] };
  });

  return (
    <Page footer={hasNews && <SaveBar editor={editor} />}>
      <OfflineBanner deviceId={deviceId} />
      <Segmented
        label={t('schedules.circuit')}
        segments={segments}
        value={circuit}
        onChange={setCircuit}
      />
      {editor ? (
        <>
          <DraftNotices editor={editor} />
          <ActiveOverride editor={editor} />
          <CircuitNotices editor={editor} other={other} />
          {isEmptyWeek(editor.draft.days) && !editor.readOnly && <Starters editor={editor} />}
          <WeekCard editor={editor} />
          <WeekNotes editor={editor} />
          <OverrideButtons editor={editor} />
        </>
      ) : (
        <WeekLoading deviceId={deviceId} circuit={circuit} />
      )}
    </Page>
  );
}
