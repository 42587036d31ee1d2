import { DAY_MS, type Clock } from '@boiler/shared/clock';
import { BoilerError } from '../boilerError.ts';
import type { BoilerChange, BoilerState } from '../driver.types.ts';
import type { WriteBasis } from '../network/guardedDriver.ts';
import { fieldsOf, type Fields } from '../network/replyValues.ts';
import type { EconetClient } from './econet.client.ts';
import { displayedState, findSeasonItem, IDS } from './econet.menu.ts';
import { modeOf } from './econet.modes.ts';
import { fuelLevelOf, modeCodeOf } from './econet.reading.ts';
import { econetState, ownRange } from './econet.state.ts';
import type { EconetSystem } from './econet.system.ts';
import { OPTIONAL_WITHIN_MS, OptionalDocument } from './optionalDocument.ts';

/** Menus and wordings change only with the firmware or the panel's language. */
const KEEP_MENU_MS = DAY_MS;

/** What has been learnt of one boiler beyond its required documents. Another boiler starts anew. */
export class EconetSession {
  seasonItem: number | null = null;
  private hasShownFuel = false;
  private readonly documents;

  constructor(
    client: EconetClient,
    private readonly clock: Clock,
  ) {
    const live = (endpoint: string) => new OptionalDocument(endpoint, 0, client, clock);
    const kept = (endpoint: string) => new OptionalDocument(endpoint, KEEP_MENU_MS, client, clock);
    this.documents = {
      edits: live('rmCurrentDataParamsEdits'),
      values: live('regParamsData'),
      alarmNames: kept('rmAlarmsNames'),
      labels: kept('rmCurrentDataParams'),
      choices: kept('rmParamsEnums'),
      items: kept('rmParamsData'),
      structure: kept('rmStructure'),
    };
  }

  /** Reads the documents that are due, most useful first, and leaves the rest if that is slow. */
  async read(system: EconetSystem, curr: Fields): Promise<BoilerState> {
    const { edits, values, alarmNames, labels, choices, items, structure } = this.documents;
    const stopAt = this.clock.monotonic() + OPTIONAL_WITHIN_MS;
    const update = async (document: OptionalDocument) =>
      document.isDue && this.clock.monotonic() < stopAt && (await document.refresh());
    const needsWord = modeOf(modeCodeOf(curr)) === 'other';

    const freshEdits = system.hasRemoteMenu && (await update(edits)) ? edits.data : null;
    const needsValues = needsWord || !(IDS.season in fieldsOf(freshEdits));
    const freshValues = needsValues && (await update(values)) ? values.data : null;
    if (system.hasRemoteMenu) {
      await update(alarmNames);
      if (needsWord) await update(labels);
      for (const document of [choices, items, structure]) await update(document);
      this.seasonItem = this.findSeasonItem();
    }
    return this.stateOf(system, curr, freshEdits, freshValues);
  }

  /** Reads again what a change rests on: limits move with the boiler's other settings. */
  async readBefore(change: BoilerChange, system: EconetSystem, curr: Fields): Promise<WriteBasis> {
    const { edits, choices, items, structure } = this.documents;
    const needsEdits = system.hasRemoteMenu && change.type !== 'power';
    const freshEdits = needsEdits && (await edits.refresh()) ? edits.data : null;
    if (needsEdits && freshEdits === null) {
      throw new BoilerError('badReply', 'The module did not say what can be changed now.');
    }
    if (needsEdits && change.type === 'summer') {
      const isFresh = (await choices.refresh()) && (await items.refresh());
      if (isFresh) await structure.refresh();
      this.seasonItem = isFresh ? this.findSeasonItem() : null;
    }
    return {
      state: this.stateOf(system, curr, freshEdits, null),
      ownRanges: { ch: ownRange(freshEdits, 'ch'), dhw: ownRange(freshEdits, 'dhw') },
    };
  }

  private findSeasonItem(): number | null {
    const { items, choices, structure } = this.documents;
    return findSeasonItem({ items: items.data, choices: choices.data, structure: structure.data });
  }

  private stateOf(system: EconetSystem, curr: Fields, edits: unknown, values: unknown) {
    const { alarmNames, labels, choices } = this.documents;
    this.hasShownFuel ||= (fuelLevelOf(curr) ?? 0) > 0;
    return econetState({
      system,
      curr,
      edits,
      values,
      knownEdits: this.documents.edits.data,
      alarmNames: alarmNames.data,
      panelState: displayedState(values, labels.data, choices.data),
      seasonItem: this.seasonItem,
      hasShownFuel: this.hasShownFuel,
    });
  }
}
