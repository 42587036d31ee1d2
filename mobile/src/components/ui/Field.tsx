import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Note } from './Note';
import { Row } from './Row';
import { Text, useLettering } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose column or sheet already names it. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Controls that sit beside the input. */
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, hint, error, before, after, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  const lettering = useLettering({ variant: 'lead', mono: true });
  const restingEdge = focused ? colors.blue : colors.outline;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="hint" color={colors.secondary}>
          {label}
        </Text>
      )}
      <Row gap={space.sm}>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          allowFontScaling={false}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={colors.tertiary}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            lettering,
            { borderColor: error === undefined ? restingEdge : colors.red },
            input.style,
          ]}
        />
        {after}
      </Row>
      {error === undefined ? hint && <Note text={hint} /> : <Note tone="error" text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
