import { tempUnitSchema } from '@boiler/shared/contract/user';
import { t } from 'i18next';
import { useSubmit } from '../../hooks/useSubmit';
import { changeAccount } from '../../store/accountStore';
import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/RowGroup';
import type { AccountProps } from './settings.types';

export function UnitGroup({ user, editable }: AccountProps) {
  const { submit, error } = useSubmit(changeAccount);
  return (
    <RowGroup
      role="radiogroup"
      title={t('settings.app.unit')}
      note={user.tempUnit === 'F' ? t('settings.app.fahrenheitHint') : undefined}
      error={error}
    >
      {tempUnitSchema.options.map((tempUnit) => (
        <ChoiceRow
          key={tempUnit}
          label={t(`settings.app.units.${tempUnit}`)}
          chosen={tempUnit === user.tempUnit}
          disabled={!editable}
          onChoose={() => void submit({ tempUnit })}
        />
      ))}
    </RowGroup>
  );
}
