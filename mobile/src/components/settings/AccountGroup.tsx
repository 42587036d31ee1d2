import { nameSchema } from '@boiler/shared/contract/user';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { changeAccount } from '../../store/accountStore';
import { EditSheet } from '../EditSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { EditableRow } from './EditableRow';
import type { AccountProps } from './settings.types';

export function AccountGroup({ user, editable }: AccountProps) {
  const navigation = useNavigation();
  return (
    <RowGroup title={t('settings.app.account')}>
      <EditableRow
        icon="user"
        label={t('settings.app.name')}
        value={user.displayName}
        editable={editable}
        sheet={(close) => (
          <EditSheet
            title={t('settings.app.account')}
            label={t('settings.app.name')}
            hint={t('settings.app.nameHint')}
            initialText={user.displayName}
            schema={nameSchema}
            onSave={(displayName) => changeAccount({ displayName })}
            onClose={close}
          />
        )}
      />
      <ListRow icon="mail" label={t('settings.app.email')} value={user.email} />
      <ListRow
        icon="users"
        label={t('sharing.join.title')}
        onPress={() => navigation.navigate('Invitation')}
      />
    </RowGroup>
  );
}
