import { t } from 'i18next';
import { changeServer } from '../store/sessionStore';
import { serverAddressSchema } from '../utils/serverAddress';
import { EditSheet } from './EditSheet';

export function ServerSheet({ address, onClose }: { address: string; onClose: () => void }) {
  return (
    <EditSheet
      title={t('signIn.changeServer')}
      label={t('signIn.address')}
      hint={t('signIn.addressHint')}
      inputMode="url"
      initialText={address}
      schema={serverAddressSchema}
      onSave={changeServer}
      onClose={onClose}
    />
  );
}
