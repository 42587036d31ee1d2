import { MINUTE_MS } from '@boiler/shared/clock';
import type { Device } from '@boiler/shared/contract/device';
import { parseKilograms } from '@boiler/shared/rules/typedInput';
import { roundTo } from '@boiler/shared/rules/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { useNow } from '../../hooks/useNow';
import { useSubmit } from '../../hooks/useSubmit';
import { logRefill } from '../../store/pelletStore';
import { showToast } from '../../store/toastStore';
import { kgText } from '../../utils/format';
import { haptics } from '../../utils/haptics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { StepButton, type Direction } from '../ui/StepButton';
import { Text } from '../ui/Text';
import { RefillDateSheet, refillDateText, type RefillDate } from './RefillDateSheet';
import { amountSchema } from './refillSchemas';

interface Props {
  device: Device;
  /** Why no refill can be logged now. */
  refusal: string | undefined;
  levelIsSensed: boolean;
}

export function RefillForm({ device, refusal, levelIsSensed }: Props) {
  const { bagSizeKg, hopperCapacityKg } = device;
  const now = useNow(MINUTE_MS);
  const [date, setDate] = useState<RefillDate>();
  const [choosingDate, setChoosingDate] = useState(false);
  // The id outlives a failure, so that trying again cannot log the same pellets twice.
  const [id, setId] = useState(() => uuid());

  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(z.object({ kg: amountSchema(device, false) })),
    defaultValues: { kg: '' },
  });
  const { submit, busy, error } = useSubmit(async ({ kg }: { kg: number }) => {
    const refill = await logRefill(device.id, { id, kg, at: date });
    showToast({ tone: 'success', message: t('pellets.refill.logged', { kg: kgText(refill.kg) }) });
    haptics.success();
    Keyboard.dismiss();
    setId(uuid());
    setDate(undefined);
    reset();
  });
  const log = () => void handleSubmit(submit)();

  const typed = parseKilograms(useWatch({ control, name: 'kg' }), bagSizeKg);
  const bags = typed.ok ? roundTo(typed.value / bagSizeKg, 2) : 0;
  const wholeBagsAfter = (direction: Direction) =>
    direction > 0 ? Math.floor(bags) + 1 : Math.ceil(bags) - 1;
  const bagButton = (direction: Direction) => {
    const kg = roundTo(wholeBagsAfter(direction) * bagSizeKg, 2);
    return (
      <StepButton
        name={t('pellets.refill.byABag')}
        direction={direction}
        disabled={!!refusal || kg <= 0 || (direction > 0 && kg > hopperCapacityKg)}
        onStep={() => setValue('kg', String(kg), { shouldValidate: true })}
      />
    );
  };

  const bag = kgText(bagSizeKg);
  const dateLabel = refillDateText(date, now, device.timeZone);
  return (
    <Card>
      <Row spread>
        <Text role="heading" aria-level={2} weight="bold">
          {t('pellets.refill.title')}
        </Text>
        <Button
          kind="secondary"
          icon="calendar"
          label={dateLabel}
          aria-label={t('pellets.refill.dateNamed', { date: dateLabel })}
          disabled={!!refusal}
          onPress={() => setChoosingDate(true)}
        />
      </Row>
      <FormField
        control={control}
        name="kg"
        label={t('pellets.refill.amount')}
        hint={
          bags > 0
            ? t('pellets.refill.bags', { count: bags, bag })
            : t('pellets.refill.amountHint', { bag })
        }
        inputMode="decimal"
        readOnly={!!refusal}
        before={bagButton(-1)}
        after={bagButton(1)}
        onSubmitEditing={log}
      />
      {error !== undefined && <Note tone="error" text={error} />}
      <Button label={t('pellets.refill.submit')} busy={busy} disabled={!!refusal} onPress={log} />
      {levelIsSensed && <Note text={t('pellets.refill.sensorLeads')} />}
      {refusal !== undefined && <Note text={refusal} />}
      {choosingDate && (
        <RefillDateSheet
          device={device}
          date={date}
          onChoose={setDate}
          onClose={() => setChoosingDate(false)}
        />
      )}
    </Card>
  );
}
