import type { Device } from '@boiler/shared/contract/device';
import { pairingRequestSchema, type PairingRequest } from '@boiler/shared/contract/pairing';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { claimController } from '../../store/pairingStore';
import { asFailure, type Failure } from '../../utils/failure';
import { InlineError } from '../InlineError';
import { FormField } from '../ui/FormField';
import { codeField } from './codeField';
import { StepForm } from './StepForm';

interface Props {
  header: ReactNode;
  typed: PairingRequest;
  /** Why a later step sent the person back. */
  refusal?: Failure;
  onClaimed: (request: PairingRequest, device: Device | null) => void;
}

export function IdentifyStep({ header, typed, refusal, onClaimed }: Props) {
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
    <StepForm
      header={header}
      heading={t('pairing.identify.heading')}
      intro={t('pairing.identify.intro')}
      action={{
        label: t('pairing.identify.submit'),
        busy: formState.isSubmitting,
        onPress: () => void submit(),
      }}
    >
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
        {...codeField()}
        onSubmitEditing={() => void submit()}
        {...(wrongCode && !formState.errors.code && { error: failure.message })}
      />
      {!wrongCode && <InlineError failure={failure} onRetry={submit} />}
    </StepForm>
  );
}
