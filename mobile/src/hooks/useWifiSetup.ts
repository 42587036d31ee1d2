import { pairingCodeSchema } from '@boiler/shared/contract/pairing';
import { wifiJoinRequestSchema, type WifiNetwork } from '@boiler/shared/contract/wifiSetup';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { findNetworks, leaveHotspot, sendNetwork } from '../store/pairingStore';
import { asFailure, type Failure, type FailureKind } from '../utils/failure';

const FIELD_AT_FAULT: Partial<Record<FailureKind, 'code' | 'ssid' | 'password'>> = {
  wrongCode: 'code',
  networkNotFound: 'ssid',
  wrongPassword: 'password',
};

/** Pairing's second step. The phone is on the controller's hotspot only while this is in use. */
export function useWifiSetup(serial: string, knownCode: string, onSent: (code: string) => void) {
  // Undefined until looked for, and null where the phone may not join the hotspot by itself.
  const [networks, setNetworks] = useState<WifiNetwork[] | null>();
  const [failure, setFailure] = useState<Failure>();
  const form = useForm({
    resolver: zodResolver(wifiJoinRequestSchema),
    defaultValues: { code: knownCode, ssid: '', password: '' },
  });
  useEffect(() => () => void leaveHotspot(serial), [serial]);

  async function showingFailure(task: () => Promise<void>) {
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      const { kind, message } = asFailure(error);
      const field = FIELD_AT_FAULT[kind];
      if (field) form.setError(field, { message }, { shouldFocus: true });
      else setFailure(asFailure(error));
    }
  }

  const find = () =>
    showingFailure(async () => {
      if (!(await form.trigger('code'))) return;
      const code = pairingCodeSchema.parse(form.getValues('code'));
      setNetworks(await findNetworks({ serial, code }));
    });

  const send = form.handleSubmit((request) =>
    showingFailure(async () => {
      await sendNetwork(request);
      onSent(request.code);
    }),
  );

  return { form, networks, failure, next: networks === undefined ? find : () => send() };
}
