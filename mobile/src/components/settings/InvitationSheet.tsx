import { emailSchema } from '@boiler/shared/contract/common';
import type { InvitedShare } from '@boiler/shared/contract/share';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, Share } from 'react-native';
import { z } from 'zod';
import { useSubmit } from '../../hooks/useSubmit';
import { invite } from '../../store/shareStore';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Note } from '../ui/Note';
import { Sheet } from '../ui/Sheet';

const formSchema = z.object({ email: emailSchema });

/** Asks whom to invite, then shows their link. One sheet does both: iOS opens none while another closes. */
export function InvitationSheet({ deviceId, onClose }: { deviceId: string; onClose: () => void }) {
  const [share, setShare] = useState<InvitedShare>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const { submit, busy, error } = useSubmit(async ({ email }: { email: string }) =>
    setShare(await invite(deviceId, email)),
  );
  const send = () => void handleSubmit(submit)();

  return share ? (
    // The link is shown only this once, so a stray tap must not close it.
    <Sheet
      dirty
      title={t('sharing.invited')}
      subtitle={share.email}
      onClose={onClose}
      footer={<PassOnButton link={share.link} />}
    >
      <Field
        readOnly
        selectTextOnFocus
        label={t('sharing.link')}
        hint={t(share.mailed ? 'sharing.mailed' : 'sharing.notMailed')}
        value={share.link}
      />
    </Sheet>
  ) : (
    <Sheet
      dirty={formState.isDirty}
      title={t('sharing.invite')}
      onClose={onClose}
      footer={<Button label={t('sharing.send')} busy={busy} onPress={send} />}
    >
      <FormField
        autoFocus
        control={control}
        name="email"
        label={t('sharing.email')}
        inputMode="email"
        onSubmitEditing={send}
      />
      {error !== undefined && <Note tone="error" text={error} />}
    </Sheet>
  );
}

function PassOnButton({ link }: { link: string }) {
  const [copied, setCopied] = useState(false);

  // Desktop browsers have no share sheet.
  return Platform.OS === 'web' ? (
    <Button
      label={t(copied ? 'sharing.copied' : 'sharing.copy')}
      onPress={() => void navigator.clipboard.writeText(link).then(() => setCopied(true))}
    />
  ) : (
    <Button label={t('sharing.pass')} onPress={() => void Share.share({ message: link })} />
  );
}
