import type { InvitedShare } from '@boiler/shared/contract/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

export function InvitationSheet({ share, onClose }: { share: InvitedShare; onClose: () => void }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);

  // Desktop browsers have no share sheet.
  const passOn =
    Platform.OS === 'web'
      ? {
          label: t(copied ? 'sharing.copied' : 'sharing.copy'),
          onPress: () => void navigator.clipboard.writeText(share.link).then(() => setCopied(true)),
        }
      : { label: t('sharing.pass'), onPress: () => void Share.share({ message: share.link }) };

  return (
    // The link is shown only this once, so a stray tap must not close it.
    <Sheet
      dirty
      title={t('sharing.invited')}
      subtitle={share.email}
      onClose={onClose}
      footer={<Button {...passOn} />}
    >
      <Field
        readOnly
        selectTextOnFocus
        label={t('sharing.link')}
        hint={t(share.mailed ? 'sharing.mailed' : 'sharing.notMailed')}
        value={share.link}
      />
    </Sheet>
  );
}
