import { RENDER_QUANTUM_FRAME_COUNT } from '../audioFormat';

/** The native command queue silently drops its 1,024th entry. The rest is for mix changes. */
const MAX_PENDING_COMMAND_COUNT = 700;

/**
 * The queue drains when a quantum starts. One may have been in progress during the last command.
 */
const DRAIN_FRAME_COUNT = 2 * RENDER_QUANTUM_FRAME_COUNT;

/**
 * Returns `reserveCommands(count)`, which is false while the native queue may lack room for them.
 */
export function createCommandBudget(getCurrentFrame) {
  let pendingCount = 0;
  let lastCommandFrame = 0;

  return function reserveCommands(count) {
    const currentFrame = getCurrentFrame();
    if (currentFrame - lastCommandFrame >= DRAIN_FRAME_COUNT) {
      pendingCount = 0;
    }
    if (pendingCount + count > MAX_PENDING_COMMAND_COUNT) {
      return false;
    }
    pendingCount += count;
    lastCommandFrame = currentFrame;
    return true;
  };
}
