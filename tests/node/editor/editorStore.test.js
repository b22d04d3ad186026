import { setBpm, updateJam, updateTrack } from '../../../src/music/jam';
import { createEditorStore } from '../../../src/services/editor/createEditorStore';
import { createRange } from '../../../src/utils/math';
import { addTestNotes, createTestJam } from '../../support/jams';

const EDIT_DATE = '2026-05-05T05:05:05.000Z';

function openEditor(jam = createTestJam()) {
  const store = createEditorStore({ clock: { getEpochMs: () => Date.parse(EDIT_DATE) } });
  store.getState().openJam(jam);
  return { ...store.getState(), getState: store.getState };
}

test('an edit sets the last-edited date', () => {
  const editor = openEditor();

  editor.applyEdit((jam) => setBpm(jam, 90));

  expect(editor.getState().jam.updatedAt).toBe(EDIT_DATE);
});

test('an edit that changes nothing is no undo step', () => {
  const editor = openEditor();

  editor.applyEdit((jam) => setBpm(jam, jam.bpm));

  expect(editor.getState().undoStack).toEqual([]);
});

test('200 edits can all be undone', () => {
  const editor = openEditor();
  createRange(200).forEach((index) => editor.applyEdit((jam) => setBpm(jam, 40 + index)));

  createRange(200).forEach(editor.undo);

  expect(editor.getState().jam.bpm).toBe(110);
});

test('edits of one gesture are one undo step', () => {
  const editor = openEditor();
  [90, 80].forEach((bpm) => editor.applyEdit((jam) => setBpm(jam, bpm), { gestureId: 'slide' }));

  editor.undo();

  expect(editor.getState().jam.bpm).toBe(110);
});

test('a new edit discards what could be redone', () => {
  const editor = openEditor();
  editor.applyEdit((jam) => setBpm(jam, 90));
  editor.undo();

  editor.applyEdit((jam) => setBpm(jam, 100));

  expect(editor.getState().redoStack).toEqual([]);
});

test('undo keeps the name, mute and loop mode', () => {
  const editor = openEditor();
  editor.applyEdit((jam) => setBpm(jam, 90));
  editor.applyUntrackedEdit((jam) =>
    updateTrack(updateJam(jam, { name: 'Renamed', loopMode: 'bank' }), 'bass', { muted: true })
  );

  editor.undo();

  expect(editor.getState().jam).toMatchObject({
    bpm: 110,
    name: 'Renamed',
    loopMode: 'bank',
    tracks: { bass: { muted: true } },
  });
});

test('undo shows the section whose notes it changes', () => {
  const editor = openEditor();
  editor.applyEdit((jam) => addTestNotes(jam, [{}], 9), { sectionId: 9 });

  editor.undo();

  expect(editor.getState().sectionId).toBe(9);
});

test('a jam opens on its first filled section', () => {
  const editor = openEditor(addTestNotes(createTestJam(), [{}], 11));

  expect(editor.getState().sectionId).toBe(11);
});

test('a tempo outside the range names the parameter and its value', () => {
  expect(() => setBpm(createTestJam(), 300)).toThrow(
    'bpm must be an integer from 40 to 240, received 300'
  );
});
