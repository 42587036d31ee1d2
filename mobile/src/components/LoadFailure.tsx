import { t } from 'i18next';
import type { ComponentProps } from 'react';
import { useOwnOutage } from '../hooks/useFreshness';
import { InlineError } from './InlineError';
import { Note } from './ui/Note';

/**
 * Stands in for what could not be fetched. A lost connection is the Offline banner's to tell, and
 * the app fetches again by itself when it is back.
 */
export function LoadFailure(props: ComponentProps<typeof InlineError>) {
  const isCutOff = useOwnOutage() !== null;
  const kind = props.failure?.kind;
  if (isCutOff && (kind === 'offline' || kind === 'unreachable')) {
    return <Note icon="wifi-off" text={t('common.notSaved')} />;
  }
  return <InlineError {...props} />;
}
