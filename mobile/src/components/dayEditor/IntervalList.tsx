import { placedInTimeOrder } from '@boiler/shared/schedule/edit';
import { placesIn, type Fault } from '@boiler/shared/schedule/validate';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { DayEditor } from '../../hooks/useDayEditor';
import type { Reveal } from '../../hooks/useReveal';
import { PARTS } from '../../hooks/useTypedEntry';
import { space } from '../../theme';
import { Overline } from '../ui/Overline';
import { Row } from '../ui/Row';
import { FaultCard } from './FaultCard';
import { IntervalCard } from './IntervalCard';

export function IntervalList({ editor, reveal }: { editor: DayEditor; reveal: Reveal }) {
  const rows = placedInTimeOrder(editor.intervals);
  if (rows.length === 0) return null;

  // A fault is shown under the last of its rows, so it never pushes the one being edited away.
  const lastRowOf = (fault: Fault) => rows.findLast(({ index }) => placesIn(fault).includes(index));

  return (
    <View style={styles.list}>
      <Row aria-hidden gap={0} style={styles.heads}>
        {PARTS.map((part) => (
          <Overline key={part} style={styles.head}>
            {t(`dayEditor.part.${part}`)}
          </Overline>
        ))}
      </Row>
      {rows.map((row) => (
        <View key={`${editor.day} ${row.index}`} style={styles.list}>
          <IntervalCard editor={editor} reveal={reveal} {...row} />
          {editor.faults
            .filter((fault) => lastRowOf(fault) === row)
            .map((fault) => (
              <FaultCard key={placesIn(fault).join()} editor={editor} fault={fault} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  heads: { marginBottom: -space.xs, paddingHorizontal: space.sm },
  head: { flex: 1, textAlign: 'center' },
});
