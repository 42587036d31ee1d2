import type { Alarm } from '../contract/alarm.ts';
import type { Capabilities } from '../contract/capabilities.ts';
import { DEFAULT_PELLET_SETTINGS, type Device } from '../contract/device.ts';
import type { OperatingState, StatusSnapshot } from '../contract/status.ts';
import type { User } from '../contract/user.ts';

// Ordinary values for tests, so that each test states only what matters to it.

export const SAMPLE_DEVICE_ID = '5d0e3c1a-7b0c-4c56-9d0a-3f4f6a1b2c3d';
export const SAMPLE_INSTANT = '2027-01-11T12:00:00.000Z';

export const sampleCapabilities = (changes: Partial<Capabilities> = {}): Capabilities => ({
  ranges: { ch: { min: 35, max: 85 }, dhw: { min: 20, max: 70 } },
  unsupported: {},
  ...changes,
});

export const sampleUser = (changes: Partial<User> = {}): User => ({
  id: 'owner-id',
  accountSubject: 'owner-id',
  email: 'owner@example.com',
  displayName: 'Owner',
  notifyAlarms: true,
  tempUnit: 'C',
  ...changes,
});

export const sampleDevice = (changes: Partial<Device> = {}): Device => ({
  id: SAMPLE_DEVICE_ID,
  serial: 'AB12345678',
  name: 'Home',
  ownerId: 'owner-id',
  role: 'owner',
  online: true,
  lastSeenAt: SAMPLE_INSTANT,
  boilerUnreachable: false,
  model: 'Simulated boiler',
  firmware: '1.0.0',
  capabilities: sampleCapabilities(),
  timeZone: 'Europe/Warsaw',
  reportIntervalS: 30,
  cloudEnabled: true,
  ...DEFAULT_PELLET_SETTINGS,
  feederCalibrated: false,
  ...changes,
});

export const sampleState = (changes: Partial<OperatingState> = {}): OperatingState => ({
  boilerTempC: 66.4,
  dhwTempC: 52,
  flueTempC: 142,
  outdoorTempC: -3.5,
  roomTempC: 20.8,
  sensors: {},
  powerPct: 64,
  mode: 'work',
  modeText: null,
  boilerOn: true,
  outputs: { feeder: true, fan: true, igniter: false, chPump: true, dhwPump: false, mixer: true },
  ownTimers: [],
  feederSecondsToday: 0,
  burntKgToday: null,
  pelletLevelPct: null,
  controlMode: 'manual',
  boilerSetC: 70,
  dhwSetC: 55,
  activeSetC: 70,
  activeSource: 'manual',
  activeUntil: null,
  activeDhwSetC: 55,
  activeDhwSource: 'manual',
  activeDhwUntil: null,
  overrides: { ch: null, dhw: null },
  ...changes,
});

export const sampleSnapshot = (changes: Partial<StatusSnapshot> = {}): StatusSnapshot => ({
  ...sampleState(),
  deviceId: SAMPLE_DEVICE_ID,
  at: SAMPLE_INSTANT,
  modeSince: null,
  hints: [],
  ...changes,
});

export const sampleAlarm = (changes: Partial<Alarm> = {}): Alarm => ({
  id: 'alarm-1',
  deviceId: SAMPLE_DEVICE_ID,
  code: 8,
  text: 'Ignition failed',
  advice: 'Check that pellets reach the burner and that the grate is clean.',
  raisedAt: SAMPLE_INSTANT,
  clearedAt: null,
  resettable: true,
  ...changes,
});
