import { createFakeMidiPort } from '../../../dev/midiPort.fake';
import { advanceTime } from './startMidi';

export const SYNTH = { id: 'synth', name: 'Synth' };
export const DRUM_MACHINE = { id: 'drums', name: 'Drum machine' };
const HOST_TIME_OFFSET_MS = 86400000;

/** Returns a fake MIDI port on fake timers, with `devices` plugged in and open. */
export async function createPortWithDevices(...devices) {
  jest.useFakeTimers();
  const midiPort = createFakeMidiPort({ hostTimeOffsetMs: HOST_TIME_OFFSET_MS });
  devices.forEach(midiPort.plugDevice);
  await advanceTime(0);
  return midiPort;
}

export const getNoteOffs = (midiPort) =>
  midiPort.sentMessages.filter(({ bytes }) => bytes[0] >> 4 === 8);

export const getAllNotesOffMessages = (midiPort) =>
  midiPort.sentMessages.filter(({ bytes }) => bytes[0] >> 4 === 0xb && bytes[1] === 123);
