import { redone, undone } from '@boiler/shared/schedule/draft';
import type { Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { AddInterval } from '../components/dayEditor/AddInterval';
import { EditorFooter } from '../components/dayEditor/EditorFooter';
import { IntervalList } from '../components/dayEditor/IntervalList';
import { TimelineCard } from '../components/dayEditor/TimelineCard';
import { MissingDevice } from '../components/MissingDevice';
import { OfflineBanner } from '../components/OfflineBanner';
import { DraftNotices } from '../components/schedule/DraftNotices';
import { WeekLoading } from '../components/schedule/WeekLoading';
import { ZoneNote } from '../components/schedule/WeekNotes';
import { IconButton } from '../components/ui/IconButton';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useDayEditor } from '../hooks/useDayEditor';
import { useReveal } from '../hooks/useReveal';
import { useWeekEditor, type WeekEditor } from '../hooks/useWeekEditor';
import { useDevice } from '../store/deviceStore';
import type { ScreenProps } from '../types/navigation.types';
import { dayName } from '../utils/scheduleText';

/** A screen of its own, outside the swipeable tabs, so that a drag can mean only one thing. */
export function DayEditorScreen({ route, navigation }: ScreenProps<'DayEditor'>) {
  const { deviceId, circuit, day } = route.params;
  const device = useDevice(deviceId);
  const week = useWeekEditor({ deviceId, circuit });
  if (!device) return <MissingDevice />;

  return week ? (
    <Editor week={week} day={day} onShowDay={(shown) => navigation.setParams({ day: shown })} />
  ) : (
    <Page header={<ScreenHeader title={dayName(day)} />}>
      <WeekLoading deviceId={deviceId} circuit={circuit} />
    </Page>
  );
}

interface Props {
  week: WeekEditor;
  day: Day;
  onShowDay: (day: Day) => void;
}

function Editor({ week, day, onShowDay }: Props) {
  const editor = useDayEditor(week, day, onShowDay);
  const { reveal, pageProps } = useReveal();
  const { key, device, draft, readOnly } = week;
  const circuit = t(`common.circuit.${key.circuit}`);

  const header = (
    <ScreenHeader
      title={dayName(day)}
      subtitle={t('dayEditor.subtitle', { circuit, device: device.name })}
    >
      <IconButton
        icon="corner-up-left"
        label={t('dayEditor.undo')}
        disabled={readOnly || draft.past.length === 0}
        onPress={() => editor.travel(undone)}
      />
      <IconButton
        icon="corner-up-right"
        label={t('dayEditor.redo')}
        disabled={readOnly || draft.future.length === 0}
        onPress={() => editor.travel(redone)}
      />
    </ScreenHeader>
  );

  return (
    <Page header={header} footer={<EditorFooter editor={editor} />} {...pageProps}>
      <OfflineBanner deviceId={device.id} />
      <DraftNotices editor={week} />
      <TimelineCard editor={editor} />
      <IntervalList editor={editor} reveal={reveal} />
      {!readOnly && <AddInterval editor={editor} />}
      <ZoneNote timeZone={device.timeZone} />
    </Page>
  );
}
