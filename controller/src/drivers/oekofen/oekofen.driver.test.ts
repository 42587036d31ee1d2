import { describe, expect, it } from 'vitest';
import type { BoilerChange } from '../driver.types.ts';
import type { Mishap } from '../testing/fakeBoiler.ts';
import { ANY_TIME, oekofenRig } from '../testing/rigs.ts';
import { allReply, OEKOFEN_SECRETS } from './testing/fakeOekofen.ts';

const hotWater = (setC: number): BoilerChange => ({ type: 'setpoint', circuit: 'dhw', setC });
const BUSY: Mishap = { status: 401, body: 'Wait at least 2500ms during requests' };

describe('connecting to an ÖkoFEN', () => {
  it('takes the password from an address pasted from other software', async () => {
    const { boiler, connect } = await oekofenRig();
    const url = `${boiler.url}/${OEKOFEN_SECRETS.password}/all`;

    expect((await connect({ url, password: undefined }).read()).reading.boilerTempC).toBe(64.4);
  });

  it('reads a reply with a byte order mark and Windows line ends', async () => {
    const { boiler, driver } = await oekofenRig();
    boiler.mishap = () => ({ body: `\uFEFF${allReply(boiler.sections).replaceAll('\n', '\r\n')}` });

    expect((await driver.read()).reading.boilerTempC).toBe(64.4);
  });

  it('asks for the JSON password when it has none, or the web one', async () => {
    const { connect } = await oekofenRig();

    expect(() => connect({ password: '' })).toThrow('Set BOILER_PASSWORD');
    await expect(connect({ password: 'web/password?' }).read()).rejects.toMatchObject({
      fault: 'wrongLogin',
      message: expect.stringContaining('not the web password'),
    });
  });

  it.each<[Mishap, string, string]>([
    ['hang', 'unreachable', 'Nothing answers'],
    [BUSY, 'busy', 'one request every 2.5 s'],
    [{ status: 401, body: 'Oekofen JSON Interface: wait 2500ms' }, 'wrongLogin', 'JSON password'],
    [{ body: '<html>Login</html>' }, 'notABoiler', 'usually 4321'],
    [{ body: '{"printer":true}' }, 'notABoiler', 'usually 4321'],
    ['cutShort', 'badReply', 'broke off'],
    [{ body: '{"system":{},"pe1":{"L_temp_act":64' }, 'badReply', 'cut short'],
  ])('explains %j', async (mishap, fault, message) => {
    const { driver, boiler } = await oekofenRig();
    boiler.mishap = () => mishap;

    await expect(driver.read()).rejects.toMatchObject({
      fault,
      message: expect.stringContaining(message),
    });
  });

  it('says that the interface is off when its port is closed', async () => {
    const { driver, boiler } = await oekofenRig();
    await boiler.stop();

    await expect(driver.read()).rejects.toMatchObject({ fault: 'interfaceOff' });
  });

  it.each([
    ['all?', ['all?', 'all?', 'all?', 'all?']],
    ['all??', ['all?', 'all??', 'all??', 'all??']],
    ['no command', ['all?', 'all??', 'all', 'all']],
  ])('settles on the right form where %s gives metadata', async (command, commands) => {
    const { driver, boiler } = await oekofenRig();
    boiler.metadataCommand = command;

    for (let poll = 0; poll < 4; poll++) expect((await driver.read()).reading.mode).toBe('work');
    expect(boiler.commands).toEqual(commands);
  });

  it('does without metadata on firmware that hangs up when asked for it', async () => {
    const { driver, boiler } = await oekofenRig();
    boiler.mishap = (path) => (path.endsWith('?') ? 'hangUp' : undefined);

    await driver.read();
    await driver.read();

    expect(boiler.commands).toEqual(['all?', 'all??', 'all', 'all']);
  });

  it.each<Mishap>([BUSY, 'cutShort'])('reads again, in the same form, after %j', async (mishap) => {
    const { driver, boiler } = await oekofenRig();
    boiler.raiseAlarm('11-01-2027 10:00:00|Aschebox in Kürze voll[5050]');
    boiler.mishap = () => (boiler.requests.length === 2 ? mishap : undefined);

    await driver.read();

    expect((await driver.read()).alarms).toMatchObject([{ text: 'Aschebox in Kürze voll' }]);
    expect(boiler.commands).toEqual(['all?', 'all?', 'all?']);
  });
});

describe('writing to an ÖkoFEN', () => {
  it('sends only the hot water target, in tenths, and never too soon', async () => {
    const { driver, boiler } = await oekofenRig();
    const changes: BoilerChange[] = [
      { type: 'power', on: false },
      { type: 'summer', on: true },
      { type: 'setpoint', circuit: 'ch', setC: 70 },
      { type: 'clearAlarm', key: 'any' },
      ...[38, 81, 39, 55, 58].map(hotWater),
    ];

    await Promise.allSettled(changes.flatMap((c) => [driver.read(), driver.write(c, ANY_TIME)]));

    expect(boiler.writes).toEqual([390, 550, 580].map((raw) => `ww1.temp_max_set=${raw}`));
    expect(boiler.turnedAway).toBe(0);
  });

  it('does not repeat a write that was turned away', async () => {
    const { driver, boiler } = await oekofenRig();
    boiler.mishap = (path) => (path.includes('=') ? BUSY : undefined);

    await expect(driver.write(hotWater(55), ANY_TIME)).rejects.toMatchObject({ fault: 'busy' });
    expect(boiler.writes).toHaveLength(1);
  });

  it.each([525, 380])(
    'offers no schedule until a setting of %i tenths is replaced',
    async (tenths) => {
      const { driver, boiler } = await oekofenRig();
      boiler.sections.ww1!.temp_max_set = tenths;
      const reasonIn = (state) => state.description.capabilities.unsupported.dhwSchedule;

      expect(reasonIn(await driver.read())).toBe('setpointNotRestorable');
      expect(reasonIn(await driver.write(hotWater(55), ANY_TIME))).toBeUndefined();
    },
  );

  it('sends nothing while the tank’s minimum is not known', async () => {
    const { driver, boiler } = await oekofenRig();
    delete boiler.sections.ww1!.temp_min_set;

    await expect(driver.write(hotWater(55), ANY_TIME)).rejects.toThrow('No safe way');
    expect(boiler.writes).toEqual([]);
  });
});
