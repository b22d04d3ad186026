import { getAudibleTracks } from '../../music/jam';
import { createClockSender } from './midiOutput/createClockSender';
import { createMidiNoteOutput } from './midiOutput/createMidiNoteOutput';
import { createScheduler } from './scheduler/createScheduler';
import { createStepNotifier } from './scheduler/createStepNotifier';
import { createStepTiming } from './scheduler/createStepTiming';
import { createTimeline } from './scheduler/createTimeline';

const PASS_INTERVAL_MS = 25;

/**
 * One run of playback, from Play to Stop. Its timeline exists at once; it sounds from `start`, which
 * the caller delays until the audio engine runs. `clockSource` is described in clockSources.js.
 */
export function createPlaybackSession(
  { audioEngine, audioOutput, audioClock, midiPort, midiQueue, clock, preferencesStore },
  { getJam, clockSource, sendsMidi, onStep }
) {
  const timeline = createTimeline(getJam(), clockSource.firstSectionId);
  let timing = null;
  let scheduler = null;
  let clockSender = null;
  let passTimer = null;

  const getTimingTarget = (jam) => ({ ...clockSource.getTempo(jam), swing: jam.swing });

  const getHeardTime = () =>
    audioClock.getSmoothTime() - preferencesStore.getState().outputDelayMs / 1000;

  const notifier = createStepNotifier({
    getSecondsUntil: (step) => timing.getStepTime(step) - getHeardTime(),
    onStep(step, events) {
      const { sectionId, startStep } = timeline.getSegment(step);
      onStep({ step, sectionId, sectionStep: step - startStep, events });
    },
  });

  function handleStepScheduled(step, events) {
    const audibleTracks = getAudibleTracks(getJam());
    notifier.setEvents(
      step,
      events.filter((event) => audibleTracks.includes(event.track))
    );
  }

  /** Brings the outputs up to date. `queuedSectionId`, if given, plays from the next boundary. */
  function updateSession(queuedSectionId) {
    const jam = getJam();
    if (!scheduler) {
      timeline.revise(jam, 0, queuedSectionId);
      return;
    }
    const currentTime = audioClock.readTime();
    const { nextStep, isRetimed } = scheduler.runPass({
      currentTime,
      currentJam: jam,
      timingTarget: getTimingTarget(jam),
      queuedSectionId,
    });
    if (isRetimed) {
      audioEngine.alignSweep(timing.getTime(nextStep), nextStep);
    }
    const isEnabled =
      sendsMidi && !clockSource.isExternal && preferencesStore.getState().midiClockSend;
    clockSender.update({ isEnabled, currentTime, nextStep, isRetimed });
    midiQueue.flush();
    notifier.update();
  }

  return {
    update: updateSession,
    getSegments: timeline.getSegments,
    getPosition: () => (timing ? timing.getPosition(getHeardTime()) : clockSource.initialPosition),
    getStepSeconds: () => clockSource.getTempo(getJam()).stepSeconds,

    start() {
      const jam = getJam();
      const { firstStep, origin } = clockSource.getStart(audioClock.readTime());
      const midiOutputs = sendsMidi
        ? [createMidiNoteOutput({ midiPort, midiQueue, audioClock })]
        : [];
      timing = createStepTiming(origin, getTimingTarget(jam));
      clockSender = createClockSender({ midiQueue, audioClock, clock, timing });
      scheduler = createScheduler({
        initialJam: jam,
        firstStep,
        timeline,
        timing,
        outputs: [audioOutput, ...midiOutputs],
        onStepScheduled: handleStepScheduled,
      });
      audioEngine.alignSweep(timing.getTime(firstStep), firstStep);
      passTimer = setInterval(() => updateSession(), PASS_INTERVAL_MS);
      updateSession();
    },

    stop() {
      clearInterval(passTimer);
      notifier.stop();
      clockSender?.stop();
      audioEngine.stopAllVoices();
      if (sendsMidi) {
        midiQueue.stopAllNotes();
      }
    },
  };
}
