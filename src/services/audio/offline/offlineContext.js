import { RENDER_QUANTUM_FRAME_COUNT, SAMPLE_RATE } from '../audioFormat';

/** The extra frames at the end of a context. It suspends in them, and they are never read. */
const PADDING_FRAME_COUNT = 2 * RENDER_QUANTUM_FRAME_COUNT;

/** Resolves to true when `suspension` takes effect, and to false if it fails or comes too late. */
function waitForSuspension(suspension, result) {
  return Promise.race([
    suspension.then(
      () => true,
      () => false
    ),
    result.then(() => false),
  ]);
}

/**
 * Returns { context, render(sources) } for `frameCount` frames, a whole number of quanta. `render`
 * resolves to an AudioBuffer that starts with those frames.
 *
 * With `copiesBuffers`, each source holds a copy of its buffer until the context is garbage
 * collected. Only a context that is still rendering can free one earlier, so `render` clears
 * the buffers of `sources` in the padding.
 */
export function createOfflineContext({ audioApi, copiesBuffers }, channelCount, frameCount) {
  const length = frameCount + PADDING_FRAME_COUNT;
  const context = new audioApi.OfflineAudioContext(channelCount, length, SAMPLE_RATE);

  async function renderAndFreeBuffers(sources) {
    // Mid-quantum, so that rounding in either direction stays within the padding.
    const suspension = context.suspend((frameCount + RENDER_QUANTUM_FRAME_COUNT / 2) / SAMPLE_RATE);
    const result = context.startRendering();
    if (await waitForSuspension(suspension, result)) {
      for (const source of sources) {
        source.buffer = null;
      }
      await context.resume();
    }
    return result;
  }

  return { context, render: copiesBuffers ? renderAndFreeBuffers : () => context.startRendering() };
}
