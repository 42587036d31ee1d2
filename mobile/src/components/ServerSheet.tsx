import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changeServer } from '../store/sessionStore';
import { serverAddressSchema } from '../utils/serverAddress';
import { Button } from './ui/Button';
import { FormField } from './ui/FormField';
import { Sheet } from './ui/Sheet';

const formSchema = z.object({ address: serverAddressSchema });

export function ServerSheet({ address, onClose }: { address: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address },
  });
  const save = handleSubmit(async (form) => {
    await changeServer(form.address);
    onClose();
  });

  return (
    <Sheet
      title={t('signIn.changeServer')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormField
        control={control}
        name="address"
        label={t('signIn.address')}
        hint={t('signIn.addressHint')}
        inputMode="url"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
