import { hotspotName } from '@boiler/shared/contract/wifiSetup';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useBusy } from '../../hooks/useSubmit';
import { useWifiSetup } from '../../hooks/useWifiSetup';
import { InlineError } from '../InlineError';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';
import { codeField } from './codeField';
import { NetworkList } from './NetworkList';
import { StepForm } from './StepForm';

interface Props {
  header: ReactNode;
  serial: string;
  /** Empty where set-up is run again, and the controller shows a new one. */
  code: string;
  onSent: (code: string) => void;
  onSkip?: () => void;
}

export function WifiStep({ header, serial, code, onSent, onSkip }: Props) {
  const { form, networks, failure, next } = useWifiSetup(serial, code, onSent);
  const { control, formState } = form;
  const ssid = useWatch({ control, name: 'ssid' });
  const action = useBusy(next);
  const [passwordShown, setPasswordShown] = useState(false);
  const [asksForCode, setAsksForCode] = useState(code === '');
  if (formState.errors.code && !asksForCode) setAsksForCode(true);
  const searched = networks !== undefined;
  const hotspot = hotspotName(serial);
  const intro = t(onSkip ? 'pairing.wifi.intro' : 'pairing.wifi.introAgain', { hotspot });

  return (
    <StepForm
      header={header}
      heading={t('pairing.wifi.heading')}
      intro={searched ? undefined : intro}
      action={{ label: t(searched ? 'pairing.wifi.submit' : 'pairing.wifi.find'), ...action }}
      otherAction={onSkip && { label: t('pairing.wifi.skip'), onPress: onSkip }}
    >
      {asksForCode && <FormField control={control} {...codeField()} />}
      {networks === null && (
        <Banner
          tone="warning"
          icon="map-pin"
          title={t('pairing.wifi.denied')}
          detail={t('pairing.wifi.deniedHint', { hotspot })}
        />
      )}
      {networks && (
        <NetworkList
          networks={networks}
          chosen={ssid}
          onChoose={(network) => {
            form.setValue('ssid', network.ssid, { shouldValidate: true });
            if (network.secured) form.setFocus('password');
          }}
        />
      )}
      {searched && (
        <>
          <FormField control={control} name="ssid" label={t('pairing.wifi.name')} />
          <FormField
            control={control}
            name="password"
            label={t('pairing.wifi.password')}
            hint={t('pairing.wifi.passwordHint')}
            secureTextEntry={!passwordShown}
            autoComplete="off"
            onSubmitEditing={action.onPress}
            after={
              <IconButton
                icon={passwordShown ? 'eye-off' : 'eye'}
                label={t(passwordShown ? 'pairing.wifi.hidePassword' : 'pairing.wifi.showPassword')}
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
        </>
      )}
      <InlineError failure={failure} onRetry={next} />
    </StepForm>
  );
}
