import type { Device } from '@boiler/shared/contract/device';
import { refillKgProblem, refillTime } from '@boiler/shared/pellets/refill';
import { dateIn } from '@boiler/shared/rules/calendar';
import { parseDate, parseKilograms } from '@boiler/shared/rules/typedInput';
import { t } from 'i18next';
import { kgText } from '../../utils/format';
import { typedSchema } from '../../utils/typedSchemas';

export const amountSchema = (device: Device, setsLevel: boolean) =>
  typedSchema(
    (text) => parseKilograms(text, device.bagSizeKg),
    (problem) => t(`common.typed.${problem}`),
  ).superRefine((kg, context) => {
    const problem = refillKgProblem({ kg, setsLevel }, device);
    const capacity = kgText(device.hopperCapacityKg);
    if (problem) context.addIssue(t(`pellets.refill.problem.${problem}`, { capacity }));
  });

export const dateSchema = (device: Device, now: number) =>
  typedSchema(parseDate, () =>
    t('pellets.refill.problem.notADate', { example: dateIn(device.timeZone, now) }),
  ).superRefine((date, context) => {
    const time = refillTime(date, device, now);
    if (!time.ok) context.addIssue(t(`pellets.refill.problem.${time.problem}`));
  });
