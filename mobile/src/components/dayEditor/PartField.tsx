import { INTERVAL_RANGE_C } from '@boiler/shared/contract/limits';
import { stepped } from '@boiler/shared/schedule/edit';
import { MINUTES_A_DAY, toMinutes } from '@boiler/shared/schedule/wallTime';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Part } from '../../hooks/useTypedEntry';
import { colors, radius, space } from '../../theme';
import { setpointText, spokenSetpoint } from '../../utils/format';
import { adjustableProps } from '../ui/adjustable';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { StepButton, type Direction } from '../ui/StepButton';
import { useLettering } from '../ui/Text';
import type { IntervalProps } from './IntervalCard';
import { VALUE_TEXT_SCALE } from './IntervalSummary';

const DIRECTIONS: Direction[] = [-1, 1];
const WHOLE_DAY = { min: 0, max: MINUTES_A_DAY };

interface Props extends IntervalProps {
  part: Part;
  faulty: boolean;
}

/** One of an interval's three values: typed, stepped by its buttons, or adjusted by screen reader. */
export function PartField({ editor, interval, index, part, faulty }: Props) {
  const { typing } = editor;
  const { unit } = editor.week.scale;
  const typed = typing.fields[part];
  const isWrong = faulty || typed?.problem !== undefined;
  const lettering = useLettering({
    mono: true,
    variant: 'lead',
    color: isWrong ? colors.red : colors.text,
    maxScale: VALUE_TEXT_SCALE,
  });

  const name = t(`dayEditor.partName.${part}`);
  const { shown, ...scale } =
    part === 'setC'
      ? {
          ...INTERVAL_RANGE_C,
          value: interval.setC,
          shown: setpointText(interval.setC, unit),
          spoken: spokenSetpoint(interval.setC, unit),
        }
      : {
          ...WHOLE_DAY,
          value: toMinutes(interval[part]),
          shown: interval[part],
          spoken: interval[part],
        };
  const onStep = (direction: Direction) =>
    editor.adjust(index, (latest) => stepped(latest, part, direction) ?? latest);

  return (
    <View style={styles.column}>
      <Field
        hideLabel
        selectTextOnFocus
        label={name}
        aria-invalid={isWrong}
        // The decimal pad's point or comma parts hours from minutes.
        inputMode={part === 'setC' ? 'numeric' : 'decimal'}
        returnKeyType="done"
        maxLength={12}
        value={typed?.text ?? shown}
        onChangeText={(text) => typing.type(part, text)}
        onBlur={typing.settle}
        style={[styles.input, lettering, isWrong && styles.wrong]}
      />
      <Row gap={1}>
        <View style={styles.adjustable} {...adjustableProps({ name, onStep, ...scale })} />
        {DIRECTIONS.map((direction) => (
          <StepButton
            key={direction}
            name={name.toLowerCase()}
            direction={direction}
            disabled={stepped(interval, part, direction) === null}
            onStep={onStep}
            style={[styles.step, direction < 0 ? styles.lower : styles.raise]}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.md },
  input: { paddingHorizontal: 0, textAlign: 'center' },
  wrong: { borderColor: colors.red },
  // Spans both buttons and lets touches through: only a screen reader or the Tab key reaches it.
  adjustable: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    pointerEvents: 'none',
    borderRadius: radius.control,
  },
  step: { flexGrow: 1 },
  lower: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  raise: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
