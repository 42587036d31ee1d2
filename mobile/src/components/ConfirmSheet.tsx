import { t } from 'i18next';
import { useSubmit } from '../hooks/useSubmit';
import { colors } from '../theme';
import { Button } from './ui/Button';
import { Note } from './ui/Note';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

interface Props {
  title: string;
  subtitle?: string;
  /** What will happen. */
  consequence: string;
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ consequence, confirmLabel, onConfirm, ...sheet }: Props) {
  const { submit, busy, error } = useSubmit(async () => {
    await onConfirm();
    sheet.onClose();
  });

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {error !== undefined && <Note tone="error" text={error} />}
          <Button kind="danger" label={confirmLabel} busy={busy} onPress={() => void submit()} />
          <Button kind="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
        </>
      }
    >
      <Text color={colors.soft}>{consequence}</Text>
    </Sheet>
  );
}
