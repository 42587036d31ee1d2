import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../hooks/useSubmit';
import { Button } from './ui/Button';
import type { FieldProps } from './ui/Field';
import { FormField } from './ui/FormField';
import { Note } from './ui/Note';
import { Sheet } from './ui/Sheet';

interface Props<Value> extends Pick<FieldProps, 'label' | 'hint' | 'inputMode' | 'placeholder'> {
  title: string;
  initialText?: string;
  /** Turns the typed text into the value, or names what is wrong with it. */
  schema: z.ZodType<Value, string>;
  submitLabel?: string;
  danger?: boolean;
  /** The sheet closes once this succeeds. If it fails, the text stays and the failure shows. */
  onSave: (value: Value) => unknown;
  onClose: () => void;
  /** Stands above the field. */
  children?: ReactNode;
}

/** A sheet that asks for one value. */
export function EditSheet<Value>(props: Props<Value>) {
  const {
    title,
    initialText = '',
    schema,
    submitLabel,
    danger,
    onSave,
    onClose,
    children,
    ...field
  } = props;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ typed: schema })),
    defaultValues: { typed: initialText },
  });
  const { submit, busy, error } = useSubmit(async ({ typed }: { typed: unknown }) => {
    await onSave(typed as Value);
    onClose();
  });
  const save = () => void handleSubmit(submit)();

  return (
    <Sheet
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {error !== undefined && <Note tone="error" text={error} />}
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={submitLabel ?? t('common.save')}
            busy={busy}
            onPress={save}
          />
        </>
      }
    >
      {children}
      <FormField
        control={control}
        name="typed"
        autoFocus={!children}
        selectTextOnFocus
        onSubmitEditing={save}
        {...field}
      />
    </Sheet>
  );
}
