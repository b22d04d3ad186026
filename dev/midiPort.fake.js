import { createClock } from '../src/services/createClock';
import { createMidiPort } from '../src/services/midi/createMidiPort';
import { createFakeMidiBridge } from './midiBridge.fake';

/** The production MidiPort over a fake bridge, with that bridge's controls. It has no devices. */
export function createFakeMidiPort({ clock = createClock(), hostTimeOffsetMs = 0 } = {}) {
  const { bridge, controls } = createFakeMidiBridge({ clock, hostTimeOffsetMs });
  let settingsOpenCount = 0;

  async function openSystemSettings() {
    settingsOpenCount += 1;
  }

  return {
    ...createMidiPort({ bridge, clock, openSystemSettings }),
    ...controls,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
