import { createJam } from '../../src/music/jam';
import { addNote, createNote } from '../../src/music/notes';
import { updateSection } from '../../src/music/sections';

/** Returns `jam` with `notes` in one section. A note defaults to melody, step 0, row 0. */
export function addTestNotes(jam, notes, sectionId = 0) {
  return updateSection(jam, sectionId, (section) =>
    notes
      .map((fields) => ({ track: 'melody', step: 0, row: 0, ...fields }))
      .map((fields) => ({ ...createNote(jam, fields), ...fields }))
      .reduce(addNote, section)
  );
}

/** Returns a jam with the top-level `fields`, and with `notes` in section A1. */
export function createTestJam({ notes = [], ...fields } = {}) {
  const blankJam = createJam({
    id: '00000000-0000-4000-8000-000000000000',
    name: 'Test jam',
    createdAt: '2026-01-01T00:00:00.000Z',
  });
  return addTestNotes({ ...blankJam, ...fields }, notes);
}
