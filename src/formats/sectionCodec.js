import { GRID_LENGTHS, TRACKS } from '../constants/music';
import { mapTracks } from '../music/jam';
import { getTrackNotes } from '../music/notes';
import { getSectionAddress, getSectionId } from '../music/sections';
import { JamDataError } from './JamDataError';
import { decodeLane, encodeLane } from './laneCodec';

const LANE_SEPARATOR = ' ';
const ABSENT_SECTION = '0';

/** Maps a section's immutable `notes` to its encoded lanes, so a save encodes only what changed. */
const lanesByNotes = new WeakMap();

function getLanes(section) {
  if (!lanesByNotes.has(section.notes)) {
    const lanes = mapTracks((track) => encodeLane(track, getTrackNotes(section, track)));
    lanesByNotes.set(section.notes, lanes);
  }
  return lanesByNotes.get(section.notes);
}

function encodeLayout(sections) {
  const digits = [];
  for (const section of sections) {
    const { bank, index, lengthSteps } = section;
    const sectionId = getSectionId(section);
    if (!(sectionId >= 0) || digits[sectionId] || !GRID_LENGTHS.includes(lengthSteps)) {
      const fields = JSON.stringify({ bank, index, lengthSteps });
      throw new RangeError(
        `section must have a unique address and a grid length, received ${fields}`
      );
    }
    digits[sectionId] = GRID_LENGTHS.indexOf(lengthSteps) + 1;
  }
  return Array.from(digits, (digit) => digit ?? ABSENT_SECTION).join('');
}

function decodeLayout(layout) {
  return Array.from(layout).flatMap((digit, sectionId) =>
    digit === ABSENT_SECTION
      ? []
      : { ...getSectionAddress(sectionId), lengthSteps: GRID_LENGTHS[Number(digit) - 1] }
  );
}

/**
 * Returns `[layout, rests, rows, lengths, chordOffsets]`. Each column runs through the whole jam,
 * track by track, because values of one kind compress best together.
 */
export function encodeSections(sections) {
  const sectionLanes = [...sections]
    .sort((first, second) => getSectionId(first) - getSectionId(second))
    .map(getLanes);
  const lanes = TRACKS.flatMap((track) => sectionLanes.map((lanesByTrack) => lanesByTrack[track]));
  const joinColumn = (name, separator = '') => lanes.map((lane) => lane[name]).join(separator);
  return [
    encodeLayout(sections),
    joinColumn('rests', LANE_SEPARATOR),
    joinColumn('rows'),
    joinColumn('lengths'),
    joinColumn('chordOffsets'),
  ];
}

function assertCount(name, count, expectedCount) {
  if (count !== expectedCount) {
    throw new JamDataError('damaged', `${name} must be ${expectedCount}, received ${count}`);
  }
}

/** Returns the encoded lanes of each section, keyed by track. */
function splitColumns(sectionCount, [rests, rows, lengths, chordOffsets]) {
  const laneRests = sectionCount === 0 && rests === '' ? [] : rests.split(LANE_SEPARATOR);
  assertCount('Lane count', laneRests.length, sectionCount * TRACKS.length);

  const sectionLanes = Array.from({ length: sectionCount }, () => ({}));
  let noteCount = 0;
  let chordCount = 0;
  laneRests.forEach((laneRest, laneIndex) => {
    const track = TRACKS[Math.floor(laneIndex / sectionCount)];
    const laneChordCount = track === 'chords' ? laneRest.length : 0;
    sectionLanes[laneIndex % sectionCount][track] = {
      rests: laneRest,
      rows: rows.slice(noteCount, noteCount + laneRest.length),
      lengths: lengths.slice(noteCount, noteCount + laneRest.length),
      chordOffsets: chordOffsets.slice(chordCount, chordCount + laneChordCount),
    };
    noteCount += laneRest.length;
    chordCount += laneChordCount;
  });
  assertCount('rows.length', rows.length, noteCount);
  assertCount('lengths.length', lengths.length, noteCount);
  assertCount('chordOffsets.length', chordOffsets.length, chordCount);
  return sectionLanes;
}

/** Yields the sections of `encodeSections` in song order. Each is decoded when it is requested. */
export function* decodeSections([layout, ...columns]) {
  const sections = decodeLayout(layout);
  const sectionLanes = splitColumns(sections.length, columns);
  for (const [index, section] of sections.entries()) {
    const lanes = sectionLanes[index];
    const notes = [].concat(...TRACKS.map((track) => decodeLane(track, lanes[track])));
    lanesByNotes.set(notes, lanes);
    yield { ...section, notes };
  }
}
