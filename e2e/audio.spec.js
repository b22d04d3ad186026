import { EFFECT_TYPES, TRACKS } from '../src/constants/music';
import { setEffectAmount } from '../src/music/jam';
import { createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';

/** Adds an analyser beside the live destination. Returns a function that reads its current peak. */
async function monitorOutput(page) {
  await page.addInitScript(() => {
    const { AnalyserNode, AudioContext, AudioNode } = globalThis;
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function connectAndMonitor(target) {
      if (this.context instanceof AudioContext && target === this.context.destination) {
        globalThis.outputAnalyser = connect.call(this, new AnalyserNode(this.context));
      }
      return connect.call(this, target);
    };
  });
  return () =>
    page.evaluate(() => {
      const samples = new Float32Array(2048);
      globalThis.outputAnalyser?.getFloatTimeDomainData(samples);
      return Math.max(...samples.map(Math.abs));
    });
}

test('a jam with every effect is audible while it plays and fades after Stop', async ({
  app,
  page,
}) => {
  const getOutputPeak = await monitorOutput(page);
  const notes = TRACKS.map((track) => ({ track, lengthSteps: 16 }));
  const jam = EFFECT_TYPES.reduce(
    (nextJam, type) => setEffectAmount(nextJam, 'chords', type, 0.5),
    createTestJam({ notes })
  );
  await app.launch();
  await app.loadJam(jam);

  await app.tapControl('Play');
  await expect.poll(getOutputPeak).toBeGreaterThan(0.05);
  await app.tapControl('Stop');

  await expect.poll(getOutputPeak).toBeLessThan(0.0001);
});
