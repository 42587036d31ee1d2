import { emailSchema } from '@boiler/shared/contract/common';
import type { InvitedShare } from '@boiler/shared/contract/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invite, revokeShare, shareStore } from '../../store/shareStore';
import { colors } from '../../theme';
import { ConfirmSheet } from '../ConfirmSheet';
import { EditSheet } from '../EditSheet';
import { InlineError } from '../InlineError';
import { RowGroup } from '../ui/RowGroup';
import { EditableRow } from './EditableRow';
import { InvitationSheet } from './InvitationSheet';
import type { SettingsProps } from './settings.types';

export function SharingGroup({ device, editable }: SettingsProps) {
  const { t } = useTranslation();
  const { data: shares, failure } = shareStore.useEntry(device.id);
  const [invited, setInvited] = useState<InvitedShare>();

  return (
    <>
      <RowGroup title={t('sharing.title')} note={t('sharing.note')}>
        {shares?.map(
          ({ email, state }) =>
            state !== 'revoked' && (
              <EditableRow
                key={email}
                icon={state === 'active' ? 'user' : 'mail'}
                label={email}
                value={t(`sharing.state.${state}`)}
                editable={editable}
                sheet={(close) => (
                  <ConfirmSheet
                    title={t('sharing.revokeTitle')}
                    consequence={t('sharing.revokeConsequence', { email })}
                    confirmLabel={t('sharing.revoke')}
                    onConfirm={() => revokeShare(device.id, email)}
                    onClose={close}
                  />
                )}
              />
            ),
        )}
        <EditableRow
          icon="user-plus"
          iconColor={colors.blue}
          label={t('sharing.invite')}
          labelColor={colors.blue}
          editable
          disabled={!editable}
          sheet={(close) => (
            <EditSheet
              title={t('sharing.invite')}
              label={t('sharing.email')}
              inputMode="email"
              schema={emailSchema}
              submitLabel={t('sharing.send')}
              onSave={async (email) => setInvited(await invite(device.id, email))}
              onClose={close}
            />
          )}
        />
      </RowGroup>
      {!shares && <InlineError failure={failure} onRetry={() => shareStore.refresh(device.id)} />}
      {invited && <InvitationSheet share={invited} onClose={() => setInvited(undefined)} />}
    </>
  );
}
