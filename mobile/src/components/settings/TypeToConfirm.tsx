import { useState } from 'react';
import { z } from 'zod';
import { colors } from '../../theme';
import { EditSheet } from '../EditSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  /** What has to be typed. Letter case and spacing do not matter: the point is to stop and read. */
  expected: string;
  words: Record<'action' | 'title' | 'consequence' | 'confirm' | 'mismatch' | 'submit', string>;
  disabled: boolean;
  onConfirm: () => Promise<unknown>;
}

const loosely = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** A button for deleting something for good. */
export function TypeToConfirm({ expected, words, disabled, onConfirm }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon="trash-2"
        label={words.action}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <EditSheet
          danger
          title={words.title}
          label={words.confirm}
          schema={z
            .string()
            .refine((typed) => loosely(typed) === loosely(expected), words.mismatch)}
          submitLabel={words.submit}
          onSave={onConfirm}
          onClose={() => setAsking(false)}
        >
          <Text color={colors.soft}>{words.consequence}</Text>
        </EditSheet>
      )}
    </>
  );
}
