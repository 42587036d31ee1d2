import type { Device } from '@boiler/shared/contract/device';
import { pairingRequestSchema, type PairingRequest } from '@boiler/shared/contract/pairing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { claimController } from '../../store/pairingStore';
import { asFailure, type Failure } from '../../utils/failure';
import { InlineError } from '../InlineError';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Page } from '../ui/Page';
import { StepIntro } from './StepIntro';

interface Props {
  header: ReactNode;
  typed: PairingRequest;
  /** Why a later step sent the person back. */
  refusal?: Failure;
  onClaimed: (request: PairingRequest, device: Device | null) => void;
}

export function IdentifyStep({ header, typed, refusal, onClaimed }: Props) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(refusal);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(pairingRequestSchema),
    defaultValues: typed,
  });

  const submit = handleSubmit(async (request) => {
    setFailure(undefined);
    try {
      onClaimed(request, await claimController(request));
    } catch (error) {
      setFailure(asFailure(error));
    }
  });
  // A wrong code gets no Retry button: five of them close the controller's pairing window.
  const wrongCode = failure?.kind === 'wrongCode';

  return (
    <Page
      header={header}
      footer={
        <Button
          label={t('pairing.identify.submit')}
          busy={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <StepIntro heading={t('pairing.identify.heading')} text={t('pairing.identify.intro')} />
      <FormField
        control={control}
        name="serial"
        label={t('pairing.identify.serial')}
        hint={t('pairing.identify.serialHint')}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormField
        control={control}
        name="code"
        label={t('pairing.identify.code')}
        hint={t('pairing.identify.codeHint')}
        inputMode="numeric"
        onSubmitEditing={() => void submit()}
        {...(wrongCode && !formState.errors.code && { error: failure.message })}
      />
      {!wrongCode && <InlineError failure={failure} onRetry={submit} />}
    </Page>
  );
}
