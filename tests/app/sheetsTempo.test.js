import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeHostTransport } from '../../dev/hostTransport.fake';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { dragSlider, getUndoDepth, undoEdit } from '../support/sheets';

const MIDI_CLOCK_PULSE = 0xf8;

async function openTempoSheet(options) {
  const app = await renderApp(options);
  await pressControl(/^Tempo/);
  return app;
}

async function tapBeats(tapCount, intervalMs) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    fireEvent.press(screen.getByRole('button', { name: /Tap the beat|Keep tapping/ }));
    await advanceTime(intervalMs);
  }
}

test('the stepper changes the tempo by one BPM', async () => {
  const app = await openTempoSheet();

  await pressControl('Increase tempo');

  expect(app.getJam().bpm).toBe(111);
  expect(screen.getByLabelText('111 BPM')).toBeOnTheScreen();
});

test.each([
  [40, 'Decrease tempo'],
  [240, 'Increase tempo'],
])('at %i BPM the button "%s" is disabled', async (bpm, name) => {
  await openTempoSheet({ jam: createTestJam({ bpm }) });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('each drag of the tempo slider is one undo step', async () => {
  const app = await openTempoSheet();
  await dragSlider('Tempo', [120, 130, 140]);
  await dragSlider('Tempo', [150, 160]);

  undoEdit(app);

  expect(app.getJam().bpm).toBe(140);
  expect(getUndoDepth(app)).toBe(1);
});

test('tapping the beat sets the tempo in one undo step', async () => {
  const app = await openTempoSheet();

  await tapBeats(2, 600);
  await tapBeats(3, 400);

  expect(app.getJam().bpm).toBe(120);
  expect(getUndoDepth(app)).toBe(1);
});

test('tapping after a pause measures a new tempo', async () => {
  const app = await openTempoSheet();
  await tapBeats(3, 1000);
  await advanceTime(3000);

  await tapBeats(3, 400);

  expect(app.getJam().bpm).toBe(150);
  expect(getUndoDepth(app)).toBe(2);
});

test('a drag of the swing slider sets the swing in one undo step', async () => {
  const app = await openTempoSheet();

  await dragSlider('Swing', [0.2, 0.4, 0.6000000238]);

  expect(app.getJam().swing).toBe(0.6);
  expect(getUndoDepth(app)).toBe(1);
  expect(screen.getByText('60%')).toBeOnTheScreen();
});

test('inside a host, the tempo is read-only and says why', async () => {
  const hostTransport = createFakeHostTransport();
  await openTempoSheet({ services: { hostTransport } });

  act(() => hostTransport.setBpm(94));
  await advanceTime(200);

  expect(screen.getByLabelText('94 BPM')).toBeOnTheScreen();
  expect(screen.getByText('Following the host app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /tempo|Tap the beat/ })).toBeNull();
  expect(screen.queryByLabelText('Tempo')).toBeNull();
});

test('while following MIDI clock, the tempo is read-only and says why', async () => {
  const { services } = await openTempoSheet({ preferences: { midiClockReceive: true } });
  act(() => services.midiPort.plugDevice({ id: 'clock', name: 'Clock', transport: 'usb' }));

  for (let pulseIndex = 0; pulseIndex < 24; pulseIndex += 1) {
    await advanceTime(25);
    act(() =>
      services.midiPort.receiveBytes('clock', [MIDI_CLOCK_PULSE], services.clock.getMonotonicMs())
    );
  }

  expect(screen.getByText('Following MIDI clock')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tempo')).toBeNull();
});
