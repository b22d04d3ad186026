import { EXAMPLES } from '../../src/music/examples';
import { captureAtEverySize } from '../support/capture';

const LONG_DEVICE_NAME = 'Professional Polyphonic Synthesizer Mk 2';

function callMidiPort(page, functionName, argument) {
  return page.evaluate(
    ([name, value]) => globalThis.tonetileDev.services.midiPort[name](value),
    [functionName, argument]
  );
}

captureAtEverySize('MIDI Setup', async ({ app, page, saveScreenshot }) => {
  await app.launch();
  await app.navigateTo('MidiSetup');
  await saveScreenshot('midi-empty');

  await callMidiPort(page, 'setBluetooth', { state: 'denied' });
  await app.tapControl('Scan for Bluetooth');
  await saveScreenshot('midi-bluetooth-denied');

  await app.tapControl('Back');
  await app.navigateTo('MidiSetup');
  await callMidiPort(page, 'plugDevice', { id: 'synth', name: LONG_DEVICE_NAME });
  await callMidiPort(page, 'setBluetooth', { state: 'ready', isConnectionFailing: true });
  await app.tapControl('Scan for Bluetooth');
  await app.tapControl('Connect Wireless Drums');
  await page.getByText("Couldn't connect").waitFor();
  await saveScreenshot('midi-bluetooth-scan');

  await callMidiPort(page, 'setBluetooth', { isConnectionFailing: false });
  await app.tapControl('Connect Pocket Keys');
  await app.getControl('Pocket Keys', 'switch').waitFor();
  await page.evaluate(() => globalThis.tonetileDev.launchpad.plug());
  await app.tapControl('Follow clock', 'switch');
  await app.tapControl('Paint from pads', 'switch');
  await page.getByText('The teal button').scrollIntoViewIfNeeded();
  await saveScreenshot('midi-controller');

  await callMidiPort(page, 'unplugDevice', 'synth');
  await app.getControl('MIDI Setup', 'heading').scrollIntoViewIfNeeded();
  await saveScreenshot('midi-disconnected');
});

captureAtEverySize('Dev panel', async ({ app, saveScreenshot }) => {
  await app.launch({ isPanelHidden: false });
  await app.navigateTo('MidiSetup');
  await app.tapControl('Paint from pads', 'switch');
  await app.tapControl('Back');
  await app.loadJam(EXAMPLES[0].createJam());
  await app.tapControl('Dev panel');
  await saveScreenshot('dev-panel-devices');

  await app.tapControl('Pads', 'radio');
  await app.tapControl('Plug in Launchpad X', 'switch');
  await saveScreenshot('dev-panel-launchpad');

  await app.tapControl('LinnStrument', 'radio');
  await app.tapControl('Plug in LinnStrument', 'switch');
  await saveScreenshot('dev-panel-linnstrument');
});
