import { z } from 'zod';
import { pairingCodeSchema } from './pairing.ts';

/** The controller's own set-up API, reached over its hotspot. The server never sees these calls. */
export const WIFI_SETUP = {
  address: 'http://192.168.4.1',
  /** `POST { code }` → the networks in reach. */
  scanPath: '/setup/scan',
  /** `POST { code, ssid, password }` → 204 once joined. */
  joinPath: '/setup/join',
} as const;

export const hotspotName = (serial: string) => `Boiler-${serial}`;

export const wifiScanRequestSchema = z.object({ code: pairingCodeSchema });

export const wifiNetworkSchema = z.object({
  ssid: z.string(),
  secured: z.boolean(),
  signalDbm: z.int(),
});
export type WifiNetwork = z.infer<typeof wifiNetworkSchema>;

// Neither field is trimmed: spaces are legal at both ends of a network's name and password.
export const wifiJoinRequestSchema = wifiScanRequestSchema.extend({
  ssid: z.string().min(1, 'Choose a network').max(32, 'A network name has at most 32 characters'),
  password: z.string().max(64, 'A Wi-Fi password has at most 64 characters'),
});
export type WifiJoinRequest = z.infer<typeof wifiJoinRequestSchema>;

export const wifiSetupErrorSchema = z.object({
  error: z.object({
    code: z.enum(['invalid', 'setupClosed', 'wrongCode', 'wrongPassword', 'networkNotFound']),
    message: z.string(),
  }),
});
export type WifiSetupErrorCode = z.infer<typeof wifiSetupErrorSchema>['error']['code'];
