// Each lesson is one looping section, so that the result of an edit is heard within seconds.

/** The tune dwells on degrees 3 and 6, which are the ones that a change of scale lowers. */
const MAJOR_AND_MINOR = {
  id: 'major-and-minor',
  name: 'Major and minor',
  description:
    'While it plays, tap the key and switch from Major to Minor: the same tiles turn from sunny to sad.',
  settings: { bpm: 96, keyRoot: 0, scale: 'major', gridLength: 32, loopMode: 'section' },
  tracks: {
    melody: { sound: 'Piano', volume: 0.9, reverbDelay: 0.15 },
    chords: { sound: 'Strings', volume: 0.84, reverbDelay: 0.15 },
    bass: { sound: 'Double bass', volume: 0.9 },
    rhythm: { sound: 'Brushes', volume: 0.78 },
  },
  sections: [
    {
      melody: '1-2- !3--- 3-5- 3--- | 4-5- !6--- 5-2- 3---',
      chords: '1--- ---- 1--- ---- | 4--- ---- 5--- 1---',
      bass: '1--- ---- 3--- ---- | 4--- ---- 5--- 1---',
      kick: 'x... ....',
      snare: '.... x...',
    },
  ],
};

/** The rows are degrees 1, 2, 3, 5 and 6, so the chords are I–vi–ii–V. The melody leaves gaps. */
const PENTATONIC = {
  id: 'pentatonic',
  name: 'Pentatonic',
  description:
    'Fill the gaps in the Melody lane by tapping anywhere: with only five notes to the octave, they all fit.',
  settings: {
    bpm: 100,
    swing: 0.35,
    keyRoot: 0,
    intervalMode: 'pentatonic',
    gridLength: 32,
    loopMode: 'section',
  },
  tracks: {
    melody: { sound: 'Kalimba', volume: 0.9, reverbDelay: 0.35 },
    chords: { sound: 'Glass pad', volume: 0.78, reverbDelay: 0.2 },
    bass: { sound: 'Fretless', volume: 0.92 },
    rhythm: { sound: 'Kitchen', volume: 0.7 },
  },
  sections: [
    {
      melody: '!4.56 ..8. .... .... | !7.65 ..7. .... ....',
      chords: '1--- ---- 5--- ---- | 2--- ---- 4--- ----',
      bass: '1--- -.1. 5--- -.5. | 2--- -.2. 4--- -.4.',
      kick: 'x... ..x. x... ....',
      snare: '.... x...',
      closedHat: 'x.xx',
    },
  ],
};

/** Neighboring rows are a third apart. Each triad of I–iii–V–I is spelled out, then stacked. */
const THIRDS_AND_CHORDS = {
  id: 'thirds-and-chords',
  name: 'Thirds and chords',
  description:
    'Drag straight up across any three Melody rows: they are a third apart, so each stack is a chord.',
  settings: { bpm: 84, keyRoot: 0, intervalMode: 'thirds', gridLength: 32, loopMode: 'section' },
  tracks: {
    melody: { sound: 'Marimba', volume: 0.86, reverbDelay: 0.2 },
    chords: { sound: 'Warm pad', volume: 0.72 },
    bass: { sound: 'Round bass', volume: 0.86 },
    rhythm: { sound: 'Hand drums', volume: 0.66 },
  },
  sections: [
    {
      melody: [
        '1... 1-.. 2... 2-.. | 3... 3-.. 1... 1-..',
        '.2.. 2-.. .3.. 3-.. | .4.. 4-.. .2.. 2-..',
        '..3. 3-.. ..4. 4-.. | ..5. 5-.. ..3. 3-..',
      ],
      chords: '1--- ---- 2--- ---- | 3--- ---- 1--- ----',
      bass: '1--- --.. 2--- --.. | 3--- --.. 1--- --..',
      kick: 'x... ....',
      closedHat: 'x.x.',
      lowTom: '.... ..xx',
    },
  ],
};

/** Neighboring rows are a fifth apart, so stepping down plays i–iv–VII–III–VI–ii°–v–i. */
const CIRCLE_OF_FIFTHS = {
  id: 'circle-of-fifths',
  name: 'The circle of fifths',
  description:
    'Follow the Chords lane down its staircase, a fifth at a time, until it comes home, then paint one that climbs.',
  settings: {
    bpm: 66,
    keyRoot: 9,
    scale: 'minor',
    intervalMode: 'fifths',
    gridLength: 32,
    loopMode: 'section',
  },
  tracks: {
    melody: { sound: 'Harp', volume: 0.92, reverbDelay: 0.25 },
    chords: { sound: 'Church organ', volume: 0.78, reverbDelay: 0.25 },
    bass: { sound: 'Cello', volume: 0.86 },
    rhythm: { sound: 'Brushes', volume: 0.74 },
  },
  sections: [
    {
      melody: '8-9- e-f- d-e- c-d- | 4-5- 3-4- 2-3- 8---',
      chords: '!1--- 7--- 6--- 5--- | 4--- 3--- 2--- !1---',
      bass: '8--- 7--- 6--- 5--- | 4--- 3--- 2--- 1---',
      kick: 'x... ....',
      closedHat: '..x.',
    },
  ],
};

export const LESSONS = [MAJOR_AND_MINOR, PENTATONIC, THIRDS_AND_CHORDS, CIRCLE_OF_FIFTHS];
