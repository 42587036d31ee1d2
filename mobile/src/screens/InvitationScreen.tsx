import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { FormField } from '../components/ui/FormField';
import { Note } from '../components/ui/Note';
import { Page } from '../components/ui/Page';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useSubmit } from '../hooks/useSubmit';
import { acceptInvitation, waitingInvitation } from '../store/shareStore';
import type { ScreenProps } from '../types/navigation.types';

const formSchema = z.object({
  invitation: z
    .string()
    .overwrite((pasted) => pasted.slice(pasted.indexOf('#') + 1).trim())
    .min(1, { error: () => t('sharing.join.missing') }),
});

export function InvitationScreen({ navigation }: ScreenProps<'Invitation'>) {
  const [opened] = useState(waitingInvitation);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { invitation: opened },
  });
  const { submit, busy, error } = useSubmit(async ({ invitation }: z.infer<typeof formSchema>) => {
    const { id: deviceId } = await acceptInvitation(invitation);
    navigation.reset({
      routes: [{ name: 'DeviceList' }, { name: 'Device', params: { deviceId } }],
    });
  });
  const accept = () => void handleSubmit(submit)();

  return (
    <Page header={<ScreenHeader title={t('sharing.join.title')} />}>
      {opened && !formState.isSubmitted ? (
        <EmptyState
          icon="users"
          title={t('sharing.join.invited')}
          hint={t('sharing.join.invitedHint')}
        />
      ) : (
        <FormField
          control={control}
          name="invitation"
          label={t('sharing.link')}
          hint={t('sharing.join.hint')}
          inputMode="url"
          onSubmitEditing={accept}
        />
      )}
      {error !== undefined && <Note tone="error" text={error} />}
      <Button label={t('sharing.join.accept')} busy={busy} onPress={accept} />
    </Page>
  );
}
