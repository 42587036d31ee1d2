import { t } from 'i18next';
import { useBusy } from '../hooks/useSubmit';
import type { Failure } from '../utils/failure';
import { Banner } from './ui/Banner';

interface Props {
  /** Nothing is drawn without one. */
  failure: Failure | undefined;
  onRetry: () => Promise<unknown>;
}

export function InlineError({ failure, onRetry }: Props) {
  const retry = useBusy(onRetry);
  if (!failure) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={failure.message}
      action={{ label: t('common.retry'), ...retry }}
    />
  );
}
