import { array, assert, integer, property } from 'fast-check';
import { getNoteEvents } from '../../../src/music/noteEvents';
import { setSectionLength } from '../../../src/music/sections';
import { createSegments } from '../../../src/music/songOrder';
import { noteFieldsArbitrary } from '../../support/arbitraries';
import { addTestNotes, createTestJam } from '../../support/jams';

function getEvents(jam, stepCount = 16, sectionIds = [0]) {
  return getNoteEvents(jam, createSegments(jam, sectionIds, stepCount), 0, stepCount);
}

test('a note becomes one event with its pitch, start and duration', () => {
  const jam = createTestJam({ notes: [{ step: 4, row: 2, lengthSteps: 3 }] });

  expect(getEvents(jam)).toMatchObject([{ track: 'melody', pitches: [64], start: 4, duration: 3 }]);
});

test('an accent raises the velocity', () => {
  const jam = createTestJam({ notes: [{ step: 0 }, { step: 1, accent: true }] });

  expect(getEvents(jam).map((event) => event.velocity)).toEqual([88, 120]);
});

test('a long rhythm note is a roll of one hit a step', () => {
  const jam = createTestJam({ notes: [{ track: 'rhythm', step: 2, lengthSteps: 3 }] });

  expect(getEvents(jam).map((event) => event.start)).toEqual([2, 3, 4]);
});

test('full swing delays odd steps by a third of a step', () => {
  const jam = createTestJam({ swing: 1, notes: [{ step: 1 }, { step: 2 }] });

  expect(getEvents(jam).map((event) => event.start)).toEqual([1 + 1 / 3, 2]);
});

test('a shortened section cuts the note that crosses its end and hides later ones', () => {
  const jam = createTestJam({ notes: [{ step: 6, lengthSteps: 4 }, { step: 12 }] });

  expect(getEvents(setSectionLength(jam, 0, 8), 8)).toMatchObject([{ start: 6, duration: 2 }]);
});

test('sections of different lengths follow each other without a gap', () => {
  const jam = setSectionLength(addTestNotes(createTestJam({ notes: [{}] }), [{}], 1), 1, 8);

  expect(getEvents(jam, 48, [0, 1]).map((event) => event.start)).toEqual([0, 16, 24, 40]);
});

test('splitting a range anywhere gives the same events', () => {
  assert(
    property(array(noteFieldsArbitrary), integer({ min: 0, max: 32 }), (notes, splitStep) => {
      const jam = createTestJam({ notes });
      const segments = createSegments(jam, [0], 32);

      const events = [
        ...getNoteEvents(jam, segments, 0, splitStep),
        ...getNoteEvents(jam, segments, splitStep, 32),
      ];

      expect(events).toEqual(getEvents(jam, 32));
    })
  );
});
