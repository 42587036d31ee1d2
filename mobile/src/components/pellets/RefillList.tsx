import { MINUTE_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import type { Refill } from '@boiler/shared/contract/pellets';
import { t } from 'i18next';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { deleteRefill, refillStore } from '../../store/pelletStore';
import { colors } from '../../theme';
import { dayText, kgText } from '../../utils/format';
import { ConfirmSheet } from '../ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const ROWS_AT_FIRST = 5;
const ROWS_MORE = 20;

export function RefillList({ device, editable }: { device: Device; editable: boolean }) {
  const now = useNow(MINUTE_MS);
  const { data: refills = [] } = refillStore.useEntry(device.id);
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const [doomed, setDoomed] = useState<Refill>();
  if (refills.length === 0) return null;

  const what = ({ kg, setsLevel }: Refill) =>
    t(setsLevel ? 'pellets.refills.levelSet' : 'pellets.refills.added', { kg: kgText(kg) });
  const when = ({ at }: Refill) => dayText(at, now, device.timeZone);

  return (
    <>
      <RowGroup title={t('pellets.refills.title')}>
        {refills.slice(0, shown).map((refill) => (
          <ListRow
            key={refill.id}
            label={what(refill)}
            value={when(refill)}
            {...(editable && {
              'aria-label': t('pellets.refills.deleteNamed', {
                what: what(refill),
                when: when(refill),
              }),
              trailing: <Icon name="trash-2" size={16} />,
              onPress: () => setDoomed(refill),
            })}
          />
        ))}
        {refills.length > shown && (
          <ListRow
            label={t('pellets.refills.more')}
            labelColor={colors.blue}
            trailing={<Icon name="chevron-down" size={16} />}
            onPress={() => setShown(shown + ROWS_MORE)}
          />
        )}
      </RowGroup>
      {doomed && (
        <ConfirmSheet
          title={t('pellets.refills.deleteTitle')}
          subtitle={`${what(doomed)} · ${when(doomed)}`}
          consequence={t('pellets.refills.deleteHint')}
          confirmLabel={t('pellets.refills.delete')}
          onConfirm={() => deleteRefill(device.id, doomed.id)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}
