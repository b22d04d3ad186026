import { createFakeLaunchpad } from '../../../dev/midiControllers.fake';
import { createTestJam } from '../../support/jams';
import { advanceTime, startMidi } from './startMidi';

const SYNTH = { id: 'synth', name: 'Synth' };

async function startPlayingOnSynth() {
  const midi = startMidi({ jam: createTestJam({ notes: [{ lengthSteps: 16 }] }) });
  midi.midiPort.plugDevice(SYNTH);
  midi.playbackStore.getState().play();
  await advanceTime(500);
  return midi;
}

test('a port that was switched off in an earlier launch is never opened', async () => {
  const { midiPort } = startMidi({ preferences: { disabledMidiPortIds: ['synth'] } });

  midiPort.plugDevice(SYNTH);
  await advanceTime(0);

  expect(midiPort.isPortOpen('synth')).toBe(false);
});

test('switching a port off is saved in the preferences', () => {
  const { midiPort, midiStore, preferencesStore } = startMidi();
  midiPort.plugDevice(SYNTH);

  midiStore.getState().setPortEnabled('synth', false);

  expect(preferencesStore.getState().disabledMidiPortIds).toEqual(['synth']);
});

test('a disconnect is reported once for a device with several ports', () => {
  const { midiPort, showToast } = startMidi();
  const launchpad = createFakeLaunchpad(midiPort);
  launchpad.plug();

  launchpad.unplug();

  expect(showToast.mock.calls).toMatchObject([[{ title: 'Launchpad X disconnected' }]]);
});

test('unplugging a device that is switched off shows no toast', () => {
  const { midiPort, showToast } = startMidi({ preferences: { disabledMidiPortIds: ['synth'] } });
  midiPort.plugDevice(SYNTH);

  midiPort.unplugDevice('synth');

  expect(showToast).not.toHaveBeenCalled();
});

test('playback continues after a disconnect', async () => {
  const { midiPort, playbackStore } = await startPlayingOnSynth();

  midiPort.unplugDevice('synth');
  await advanceTime(500);

  expect(playbackStore.getState().isPlaying).toBe(true);
});

test('a disconnected port gets no further notes', async () => {
  const { midiPort } = await startPlayingOnSynth();
  midiPort.unplugDevice('synth');
  midiPort.sentMessages.length = 0;

  await advanceTime(5000);

  expect(midiPort.sentMessages).toEqual([]);
});

test('stopAllNotes stops playback, so that no new note follows', async () => {
  const { midiStore, playbackStore } = await startPlayingOnSynth();

  midiStore.getState().stopAllNotes();

  expect(playbackStore.getState().isPlaying).toBe(false);
});
