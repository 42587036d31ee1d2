import type { IncomingMessage } from 'node:http';
import { FakeBoiler, type Answer } from '../../testing/fakeBoiler.ts';

/** Planted wherever a real module shows a secret. None may come out of the gateway. */
export const ECONET_SECRETS = {
  user: 'marker-user',
  password: 'marker-password',
  uid: 'MARKERUID0000000000001',
  ssid: 'marker-wifi-name',
  key: 'marker-wifi-key',
  servicePassword: 'marker-service-hash',
  address: '192.0.2.77',
};

const SEASON_ID = '2049';
const TARGET_KEYS: Record<string, string> = { 1280: 'tempCOSet', 1281: 'tempCWUSet' };

const choice = (offset: number) => ({ value: 0, minv: 0, maxv: 2, edit: true, unit: 31, offset });
const degrees = (value: number) => ({ value, minv: 1, maxv: 30, edit: true, unit: 1, offset: 0 });

export const timer = (enabled: number) => [
  ...Array.from({ length: 7 }, () => [0, 15, 255, 255, 255, 240]),
  [enabled, 10, 0, 20],
];

/** An ecoNET300 on a burning boiler. Tests change its fields as the boiler or its owner would. */
export class FakeEconet extends FakeBoiler {
  system: Record<string, unknown> = {
    uid: ECONET_SECRETS.uid,
    controllerID: 'ecoMAX860P2-N',
    protocolType: 'em',
    moduleASoftVer: '1.2.3',
    remoteMenu: true,
    login: ECONET_SECRETS.user,
    password: ECONET_SECRETS.password,
    servicePassword: ECONET_SECRETS.servicePassword,
    ssid: ECONET_SECRETS.ssid,
    key: ECONET_SECRETS.key,
    wlan0: ECONET_SECRETS.address,
    schedules: { ecomaxSchedules: { boilerTZ: timer(0), cwuTZ: timer(0) } },
  };
  alarms: Record<string, unknown>[] = [
    { code: 0, fromDate: '2026-11-02 03:10:00', toDate: '2026-11-02 03:12:30' },
  ];
  curr: Record<string, unknown> = {
    mode: 3,
    tempCO: 64.4375,
    tempCOSet: 68,
    tempCWU: 48.96,
    tempCWUSet: 52,
    tempFlueGas: 131.5,
    tempExternalSensor: -4.2187,
    tempBack: null,
    boilerPower: 57,
    fuelLevel: 74,
    fuelStream: 1.7,
    feederWorks: false,
    fanWorks: true,
    lighterWorks: false,
    pumpCOWorks: true,
    pumpCWU: true,
    pumpCWUWorks: false,
    alarmOutputWorks: true,
  };
  edits: Record<string, { value?: number; min?: number; max?: number; type: number }> = {
    1280: { value: 68, min: 40, max: 85, type: 4 },
    1281: { value: 52, min: 20, max: 70, type: 4 },
    1798: { type: 10 },
    [SEASON_ID]: { value: 0, min: 0, max: 2, type: 4 },
  };
  values: Record<string, unknown> = { 31: ECONET_SECRETS.ssid, 32: ECONET_SECRETS.address };
  /** Item 55, which some software writes for summer, is something else here, as on some models. */
  menu: Record<string, unknown>[] = [...Array.from({ length: 58 }, () => degrees(5)), choice(1)];
  choices = [
    { values: ['Off', 'On'], first: 0 },
    { values: ['Zima', 'Lato', 'Auto'], first: 0 },
    { values: ['WYŁĄCZONY', 'PRACA', 'KOMINIARZ'], first: 0 },
  ];
  structure = [{ type: 1, index: 58, pass_index: 0, lock: false }];
  alarmNames: Record<string, string> = {};

  get writes(): string[] {
    return this.requests
      .filter((path) => /newParam/i.test(path))
      .map((path) => path.replace('/econet/', ''));
  }

  raiseAlarm(code: number, fromDate: string): void {
    this.alarms.unshift({ code, fromDate, toDate: null });
    this.curr.mode = 8;
  }

  /** Changes a numbered value, as a write or someone at the panel does. */
  set(id: string | number, value: number): void {
    const entry = this.edits[id];
    if (!entry) return;
    entry.value = value;
    const target = TARGET_KEYS[id];
    if (target) this.curr[target] = value;
  }

  protected answer(path: string, request: IncomingMessage): Answer {
    const login = btoa(`${ECONET_SECRETS.user}:${ECONET_SECRETS.password}`);
    if (request.headers.authorization !== `Basic ${login}`) return { status: 401, body: '' };

    const { pathname, searchParams } = new URL(path, this.url);
    const reply = searchParams.has('newParamValue')
      ? this.write(pathname, searchParams)
      : this.documents()[pathname.replace('/econet/', '')];
    return reply ? { body: JSON.stringify(reply) } : { status: 404, body: 'Not found' };
  }

  private documents(): Record<string, object> {
    return {
      sysParams: { ...this.system, alarms: this.alarms },
      regParams: { curr: this.curr },
      regParamsData: { data: { [SEASON_ID]: this.edits[SEASON_ID]?.value, ...this.values } },
      rmCurrentDataParams: { data: { 1792: { name: '', unit: 31, special: 2 } } },
      rmCurrentDataParamsEdits: { data: this.edits },
      rmParamsData: { data: this.menu },
      rmParamsEnums: { data: this.choices },
      rmStructure: { data: this.structure },
      rmAlarmsNames: { data: this.alarmNames },
    };
  }

  private write(pathname: string, query: URLSearchParams): object {
    const text = query.get('newParamValue') ?? '';
    const value = Number(text);
    // A real module says OK to "56.0" and does nothing.
    if (this.ignoresWrites || !/^\d+$/.test(text)) return { result: 'OK' };

    if (pathname === '/econet/rmNewParam') {
      const item = this.menu[Number(query.get('newParamIndex'))];
      if (item) item.value = value;
      if (item?.unit === 31) this.set(SEASON_ID, value);
      return { paramValue: value };
    }
    if (pathname === '/econet/rmCurrNewParam') {
      this.set(query.get('newParamKey') ?? '', value);
      return { result: 'OK' };
    }
    if (query.get('newParamName') !== 'BOILER_CONTROL') return { result: 'NOTYPE' };
    this.curr.mode = value === 1 ? 2 : 0;
    return { result: 'OK' };
  }
}
