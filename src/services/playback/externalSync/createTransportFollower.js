import { getStepSeconds } from '../../../music/timing';
import { clampNumber } from '../../../utils/math';

/** A position this far from the expected one is a jump, such as the end of a host's loop. */
const MAX_POSITION_ERROR_STEPS = 2;

const BPM_RESOLUTION = 0.5;
const BPM_HYSTERESIS = 0.4;

/** An external tempo may exceed the jam's range. Beyond these limits it is a measuring error. */
const MIN_EXTERNAL_BPM = 10;
const MAX_EXTERNAL_BPM = 500;

/**
 * Follows an external transport, MIDI clock or a plugin host alike, from its reports.
 *
 * A report is { isPlaying, position, timestampMs, bpm, isTempoStable }: the song was at `position`
 * (in steps) at the monotonic time `timestampMs`. `bpm` is null while it is unknown. A null report
 * means that there is no signal.
 */
export function createTransportFollower({ onStart, onStop, onStatusChange, getFallbackBpm }) {
  let lastReport = null;
  let bpm = null;
  let displayBpm = null;

  const getFollowedStepSeconds = () => getStepSeconds(bpm ?? getFallbackBpm());

  function isJump(report) {
    const elapsedSeconds = (report.timestampMs - lastReport.timestampMs) / 1000;
    const expectedPosition = lastReport.position + elapsedSeconds / getFollowedStepSeconds();
    return Math.abs(report.position - expectedPosition) > MAX_POSITION_ERROR_STEPS;
  }

  function updateTempo(report) {
    if (report === null) {
      displayBpm = null;
      return;
    }
    if (report.bpm === null) {
      return;
    }
    bpm = clampNumber(report.bpm, MIN_EXTERNAL_BPM, MAX_EXTERNAL_BPM);
    const hasMoved = displayBpm === null || Math.abs(bpm - displayBpm) > BPM_HYSTERESIS;
    if (report.isTempoStable && hasMoved) {
      displayBpm = Math.round(bpm / BPM_RESOLUTION) * BPM_RESOLUTION;
    }
  }

  return {
    getStepSeconds: getFollowedStepSeconds,
    getLastReport: () => lastReport,

    handleReport(report) {
      const wasPlaying = lastReport?.isPlaying ?? false;
      const isPlaying = report?.isPlaying ?? false;
      const hasJumped = wasPlaying && isPlaying && isJump(report);
      const hadSignal = lastReport !== null;
      const previousDisplayBpm = displayBpm;

      if (wasPlaying && !isPlaying) {
        onStop();
      }
      lastReport = report;
      updateTempo(report);
      if (hadSignal !== (report !== null) || displayBpm !== previousDisplayBpm) {
        onStatusChange({ hasSignal: report !== null, bpm: displayBpm });
      }
      if (isPlaying && (!wasPlaying || hasJumped)) {
        onStart();
      }
    },
  };
}
