const MOVE_EVENT_COUNT = 8;

/** Chromium turns a finger that lifts while moving into a fling, and drops the tap that stops it. */
const REST_DURATION_MS = 200;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Sends real touch input, with any number of fingers, through the DevTools protocol. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type, points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  const pressFingers = (...points) => dispatchTouches('touchStart', points);
  const releaseFingers = () => dispatchTouches('touchEnd', []);

  async function moveFingers(fromPoints, toPoints) {
    for (let index = 1; index <= MOVE_EVENT_COUNT; index += 1) {
      const points = fromPoints.map((from, finger) =>
        interpolatePoint(from, toPoints[finger], index / MOVE_EVENT_COUNT)
      );
      await dispatchTouches('touchMove', points);
    }
    await page.waitForTimeout(REST_DURATION_MS);
  }

  return {
    pressFingers,
    moveFingers,
    releaseFingers,
    cancelTouches: () => dispatchTouches('touchCancel', []),

    /** Queues the events of every tap at once, so that a slow machine adds no delay between them. */
    async tapPoint(point, tapCount = 1) {
      const taps = Array.from({ length: tapCount }, () => [pressFingers(point), releaseFingers()]);
      await Promise.all(taps.flat());
    },

    async holdPoint(point, durationMs = 750) {
      await pressFingers(point);
      await page.waitForTimeout(durationMs);
      await releaseFingers();
    },

    async dragFingers(fromPoints, toPoints) {
      await pressFingers(...fromPoints);
      await moveFingers(fromPoints, toPoints);
      await releaseFingers();
    },
  };
}
