import { t } from 'i18next';

/** The pairing code's field, which both forms have. */
export const codeField = () =>
  ({
    name: 'code',
    label: t('pairing.identify.code'),
    hint: t('pairing.identify.codeHint'),
    inputMode: 'numeric',
  }) as const;
