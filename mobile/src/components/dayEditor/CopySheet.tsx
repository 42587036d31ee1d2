import { copyDay, inTimeOrder } from '@boiler/shared/schedule/edit';
import { DAYS, WEEKDAYS, WEEKEND, type Day } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import { showToast } from '../../store/toastStore';
import { haptics } from '../../utils/haptics';
import { dayName, dayNames } from '../../utils/scheduleText';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { CopyHeads, CopyRow } from './CopyRow';

const GROUPS = [
  { value: 'weekdays', days: WEEKDAYS },
  { value: 'weekend', days: WEEKEND },
  { value: 'all', days: DAYS },
] as const;

export function CopySheet({ editor, onClose }: { editor: DayEditor; onClose: () => void }) {
  const { day: source } = editor;
  const targetsIn = (days: readonly Day[]) =>
    DAYS.filter((day) => days.includes(day) && day !== source);
  const [targets, setTargets] = useState(targetsIn(WEEKEND.includes(source) ? WEEKEND : WEEKDAYS));
  const group = GROUPS.find(({ days }) => targetsIn(days).join() === targets.join());
  const intervals = inTimeOrder(editor.intervals);
  const count = targets.length;

  function toggle(day: Day) {
    haptics.tick();
    const others = targets.filter((target) => target !== day);
    setTargets(targetsIn(targets.includes(day) ? others : [...others, day]));
  }

  function copy() {
    haptics.tap();
    editor.edit((days) => copyDay(days, source, targets));
    // The day on screen is the one day that a copy leaves as it was.
    showToast({ tone: 'success', message: t('dayEditor.copy.done', { days: dayNames(targets) }) });
    onClose();
  }

  return (
    <Sheet
      title={t('dayEditor.copy.title', { day: dayName(source) })}
      subtitle={t('dayEditor.copy.source', {
        count: intervals.length,
        start: intervals[0]?.start ?? '',
        end: intervals.at(-1)?.end ?? '',
      })}
      onClose={onClose}
      footer={
        <Button
          label={t('dayEditor.copy.confirm', { count })}
          disabled={count === 0 || editor.week.readOnly}
          onPress={copy}
        />
      }
    >
      <Segmented
        label={t('dayEditor.copy.groups')}
        segments={GROUPS.map(({ value }) => ({ value, label: t(`dayEditor.copy.group.${value}`) }))}
        value={group?.value ?? null}
        onChange={(chosen) =>
          setTargets(targetsIn(GROUPS.find(({ value }) => value === chosen)?.days ?? []))
        }
      />
      <View>
        <CopyHeads />
        {DAYS.map((day) => (
          <CopyRow
            key={day}
            editor={editor}
            day={day}
            checked={targets.includes(day)}
            onToggle={() => toggle(day)}
          />
        ))}
      </View>
      <Note icon="info" text={t('dayEditor.copy.replaces', { count })} />
    </Sheet>
  );
}
