import { EventEmitter, once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '@boiler/shared/clock';
import { onTestFinished } from 'vitest';
import type { ControllerEvents } from '../context.ts';
import { Controller } from '../controller.ts';
import type { ControllerOptions } from '../controller.types.ts';
import { SimulatedRadio } from '../wifi/simulatedRadio.ts';
import { TestBoiler } from './testBoiler.ts';

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'boiler-controller-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A controller on a test boiler, which can be stopped, crashed and started again. */
export class Rig {
  readonly boiler: TestBoiler;
  readonly radio = new SimulatedRadio();
  readonly troubles: string[] = [];
  folder = temporaryFolder();
  events = new EventEmitter<ControllerEvents>();
  controller!: Controller;
  private driver!: ReturnType<TestBoiler['connect']>;

  constructor(
    private readonly clock: Clock,
    private readonly serverUrl: string,
    private readonly options: Partial<ControllerOptions> = {},
  ) {
    this.boiler = new TestBoiler(clock);
  }

  /** Resolves once it has reported, or at least read the boiler where there is no network. */
  async start({ reset = false, isSystemClockSet = true } = {}) {
    const { clock, serverUrl, radio, folder } = this;
    this.driver = this.boiler.connect();
    this.events = new EventEmitter<ControllerEvents>();
    this.events.on('trouble', (message) => this.troubles.push(message));
    this.controller = new Controller({
      ...{ clock, serverUrl, radio, folder, driver: this.driver, events: this.events },
      dailyWriteLimit: 100,
      isSystemClockSet: () => Promise.resolve(isSystemClockSet),
      ...this.options,
    });
    await this.controller.meetBoiler({ reset });
    await this.controller.start();
    const { controller, driver } = this;
    onTestFinished(() => (driver.cut(), controller.stop()));
    await this.settle();
  }

  stop() {
    return this.controller.stop();
  }

  /** The next start finds the disk as it is at this moment, and the boiler hears nothing more. */
  async crash() {
    const { online } = this.radio.conditions;
    const disk = temporaryFolder();
    cpSync(this.folder, disk, { recursive: true });
    this.folder = disk;
    this.radio.alter({ online: false });
    this.driver.cut();
    await this.stop();
    this.radio.alter({ online });
  }

  goOffline() {
    this.radio.alter({ online: false });
  }

  async goOnline() {
    this.radio.alter({ online: true });
    await this.settle();
  }

  private async settle() {
    if (this.radio.isConnected && !this.controller.isLinked) await once(this.events, 'linked');
    await this.controller.flush();
  }
}
