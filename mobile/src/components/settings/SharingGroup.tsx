import { t } from 'i18next';
import { revokeShare, shareStore } from '../../store/shareStore';
import { colors } from '../../theme';
import { ConfirmSheet } from '../ConfirmSheet';
import { LoadFailure } from '../LoadFailure';
import { RowGroup } from '../ui/RowGroup';
import { EditableRow } from './EditableRow';
import { InvitationSheet } from './InvitationSheet';
import type { SettingsProps } from './settings.types';

export function SharingGroup({ device, editable }: SettingsProps) {
  const { data: shares, failure } = shareStore.useEntry(device.id);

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
          sheet={(close) => <InvitationSheet deviceId={device.id} onClose={close} />}
        />
      </RowGroup>
      {!shares && <LoadFailure failure={failure} onRetry={() => shareStore.refresh(device.id)} />}
    </>
  );
}
