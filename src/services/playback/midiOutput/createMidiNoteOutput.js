/** MIDI as a note output (see createVoiceTracker). A route of this output is a MIDI channel. */
export function createMidiNoteOutput({ midiPort, midiQueue, audioClock }) {
  return {
    getRoute: (jam, track) => (midiPort.hasEnabledOutput() ? jam.tracks[track].midiChannel : null),

    playNote(channel, { pitches, velocity }, startTime, endTime) {
      const { setEndMs, cancel } = midiQueue.addNote({
        channel,
        pitches,
        velocity,
        startMs: audioClock.convertToMonotonicMs(startTime),
        endMs: audioClock.convertToMonotonicMs(endTime),
      });
      return { setEndTime: (time) => setEndMs(audioClock.convertToMonotonicMs(time)), cancel };
    },
  };
}
