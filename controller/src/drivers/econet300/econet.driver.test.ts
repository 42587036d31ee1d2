import { describe, expect, it } from 'vitest';
import type { BoilerChange } from '../driver.types.ts';
import type { Mishap } from '../testing/fakeBoiler.ts';
import { ANY_TIME, econetRig } from '../testing/rigs.ts';
import { ECONET_SECRETS, type FakeEconet } from './testing/fakeEconet.ts';

const heating = (setC: number): BoilerChange => ({ type: 'setpoint', circuit: 'ch', setC });
const SUMMER: BoilerChange = { type: 'summer', on: true };
const isOptional = (path: string) => !/(sys|reg)Params$/.test(path);

describe('connecting to an ecoNET300', () => {
  it.each(['/', '/econet', '/econet/regParams', '/main.html?tab=1'])(
    'takes an address with its login, no scheme and %s after it',
    async (tail) => {
      const { boiler, connect } = await econetRig();
      const login = `${ECONET_SECRETS.user}:${ECONET_SECRETS.password}@`;
      const url = boiler.url.replace('http://', login) + tail;

      const { reading } = await connect({ url, user: undefined, password: undefined }).read();

      expect(reading.boilerTempC).toBe(64.4);
    },
  );

  it.each<[Mishap, string, string]>([
    ['hang', 'unreachable', 'Nothing answers'],
    [{ status: 401, body: '' }, 'wrongLogin', 'not the econet24.com account'],
    [{ status: 503, body: '' }, 'busy', 'busy'],
    [{ status: 404, body: '' }, 'notABoiler', 'not an ecoNET300'],
    [{ body: '<html>Router</html>' }, 'notABoiler', 'not an ecoNET300'],
    [{ body: '{"printer":true}' }, 'notABoiler', 'not an ecoNET300'],
    [{ body: '{"uid":null}' }, 'badReply', 'Check the cable'],
    [{ body: '{"uid":"MARKER' }, 'badReply', 'damaged'],
  ])('explains %j', async (mishap, fault, message) => {
    const { driver, boiler } = await econetRig();
    boiler.mishap = () => mishap;

    await expect(driver.read()).rejects.toMatchObject({
      fault,
      message: expect.stringContaining(message),
    });
  });

  it.each([
    ['gm3', 'solar controller'],
    ['gm3_pomp', 'heat pump'],
    ['new', 'another kind of controller'],
  ])('refuses protocol %s as not supported, and never switches it', async (protocolType, kind) => {
    const { driver, boiler } = await econetRig();
    boiler.system.protocolType = protocolType;

    await expect(driver.read()).rejects.toThrow(
      `${kind}, not a pellet boiler, and is not supported`,
    );
    await expect(driver.write({ type: 'power', on: true }, ANY_TIME)).rejects.toMatchObject({
      fault: 'notABoiler',
    });
    expect(boiler.writes).toEqual([]);
  });

  it('gives no reading while the module has no values from the boiler', async () => {
    const { driver, boiler } = await econetRig();
    boiler.curr = {};

    await expect(driver.read()).rejects.toThrow('Check the cable');
  });
});

describe('an ecoNET300 whose optional endpoints fail', () => {
  it.each<Mishap>(['hang', 'hangUp', { status: 404, body: '' }, { body: '{"error":"no"}' }])(
    'keeps status flowing, asks ever less often, and recovers: %j',
    async (mishap) => {
      const { driver, boiler, clock } = await econetRig();
      boiler.mishap = (path) => (isOptional(path) ? mishap : undefined);

      for (let poll = 1; poll <= 100; poll++) {
        boiler.curr.tempCO = poll;
        const startedAt = clock.monotonic();
        expect((await driver.read()).reading.boilerTempC).toBe(poll);
        expect(clock.monotonic() - startedAt).toBeLessThanOrEqual(5000);
        await clock.advance(driver.pollEveryMs);
      }
      expect(boiler.requests.filter(isOptional).length).toBeLessThan(40);
      expect(boiler.mostAtOnce).toBe(1);

      boiler.mishap = () => undefined;
      await clock.advance(10 * 60_000);
      expect((await driver.read()).description.capabilities.unsupported).toEqual({
        clearAlarm: 'clearAtBoiler',
        wifiSetup: 'hostNetwork',
      });
    },
  );

  it('keeps its controls through one lost reply, but neither repeats the setting nor writes', async () => {
    const { driver, boiler } = await econetRig();
    const { description } = await driver.read();
    boiler.mishap = (path) => (path.endsWith('Edits') ? 'hang' : undefined);

    expect(await driver.read()).toMatchObject({
      description,
      circuits: { ch: { settingC: null } },
    });
    await expect(driver.write(heating(60), ANY_TIME)).rejects.toMatchObject({ fault: 'badReply' });
    expect(boiler.writes).toEqual([]);
  });
});

describe('writing to an ecoNET300', () => {
  it('sends only the known requests, with whole numbers', async () => {
    const { driver, boiler } = await econetRig();
    const changes: BoilerChange[] = [
      heating(56),
      { type: 'setpoint', circuit: 'dhw', setC: 45 },
      SUMMER,
      { type: 'summer', on: false },
      { type: 'power', on: false },
      { type: 'power', on: true },
    ];
    for (const change of changes) await driver.write(change, ANY_TIME);

    expect(boiler.writes).toEqual([
      'rmCurrNewParam?newParamKey=1280&newParamValue=56',
      'rmCurrNewParam?newParamKey=1281&newParamValue=45',
      'rmNewParam?newParamIndex=58&newParamValue=1',
      'rmNewParam?newParamIndex=58&newParamValue=0',
      'newParam?newParamName=BOILER_CONTROL&newParamValue=0',
      'newParam?newParamName=BOILER_CONTROL&newParamValue=1',
    ]);
  });

  it('declares heating from 45 °C, and can still put an owner’s lower setting back', async () => {
    const { driver } = await econetRig();

    const { description, circuits } = await driver.write(heating(42), ANY_TIME);

    expect(description.capabilities.ranges.ch).toEqual({ min: 45, max: 85 });
    expect(circuits.ch.settingC).toBe(42);
  });

  it('waits for a module that shows the new value late', async () => {
    const { driver, boiler, clock } = await econetRig();
    boiler.ignoresWrites = true;
    boiler.mishap = () => void (clock.monotonic() >= 5000 && boiler.set(1280, 60));

    expect((await driver.write(heating(60), ANY_TIME)).circuits.ch.settingC).toBe(60);
    expect(boiler.writes).toHaveLength(1);
  });

  it('takes the start of burning out as "off", but not a burn-out already under way', async () => {
    const { driver, boiler } = await econetRig();
    const switchOff = () => driver.write({ type: 'power', on: false }, ANY_TIME);
    boiler.ignoresWrites = true;
    boiler.mishap = () => void (boiler.writes.length > 0 && (boiler.curr.mode = 7));

    expect((await switchOff()).reading.mode).toBe('extinguishing');
    await expect(switchOff()).rejects.toMatchObject({ fault: 'notConfirmed' });
  });

  it('passes on the module’s refusal', async () => {
    const { driver, boiler } = await econetRig();
    boiler.mishap = (path) => (path.includes('=') ? { body: '{"result":"NOTYPE"}' } : undefined);

    await expect(driver.write(heating(60), ANY_TIME)).rejects.toMatchObject({ fault: 'refused' });
  });

  it('leaves an automatic changeover alone when summer is to be off', async () => {
    const { driver, boiler } = await econetRig();
    boiler.set(2049, 2);

    expect((await driver.write({ type: 'summer', on: false }, ANY_TIME)).summer).toBe(false);
    expect(boiler.writes).toEqual([]);
  });

  it.each<[string, (boiler: FakeEconet) => unknown, BoilerChange, string]>([
    ['another boiler has the address', (b) => (b.system.uid = 'OTHER'), heating(60), 'wrongBoiler'],
    ['the limits have narrowed', (b) => (b.edits[1280]!.min = 65), heating(60), 'outOfRange'],
    ['the range is above the app’s', (b) => (b.edits[1280]!.min = 82), heating(83), 'unsupported'],
    ['weather control has the target', (b) => delete b.edits[1280], heating(60), 'unsupported'],
    ['there is no remote menu', (b) => (b.system.remoteMenu = false), heating(60), 'unsupported'],
    [
      'the mode is not known',
      (b) => delete b.curr.mode,
      { type: 'power', on: true },
      'unsupported',
    ],
    ['two items look like summer', (b) => b.menu.push(b.menu[58]!), SUMMER, 'unsupported'],
    ['none does', (b) => (b.choices[1]!.values = ['Lato', 'Zima']), SUMMER, 'unsupported'],
    ['summer is a service item', (b) => (b.structure[0]!.pass_index = 1), SUMMER, 'unsupported'],
    ['summer is read-only', (b) => (b.menu[58]!.edit = false), SUMMER, 'unsupported'],
    ['summer cannot be read back', (b) => delete b.edits[2049], SUMMER, 'unsupported'],
  ])('sends nothing if, since the last read, %s', async (_, alter, change, fault) => {
    const { driver, boiler } = await econetRig();
    const { fingerprint } = await driver.read();
    alter(boiler);

    await expect(driver.write(change, { ...ANY_TIME, fingerprint })).rejects.toMatchObject({
      fault,
    });
    expect(boiler.writes).toEqual([]);
  });

  it('says why each setpoint cannot be set', async () => {
    const { driver, boiler } = await econetRig();
    boiler.edits = {};
    boiler.curr.tempCWU = null;

    expect((await driver.read()).description.capabilities).toMatchObject({
      ranges: { ch: null, dhw: null },
      unsupported: { boilerSet: 'notEditableNow', dhwSet: 'notFitted', summer: 'unconfirmed' },
    });

    boiler.edits = { 2048: { value: 0, type: 4 } };
    boiler.curr.tempCWU = 41;
    expect((await driver.read()).description.capabilities.unsupported.dhwSet).toBe('hotWaterOff');
  });
});
