// A film theme in D major. The cello walks down the scale under I–V–vi–iii–IV–I–ii–V.
// On this drum set the clap is a rim click, and the open hat a brush sweep.

const BRUSHES = {
  kick: 'x... .... ..x. ....',
  clap: '.... x...',
  openHat: 'x... ....',
};

const FULL_BEAT = {
  kick: '!x... ...x x... ....',
  snare: '.... !x... .... !x..x',
  cymbal: 'x.x.',
};

const OPENING = {
  chords: '1--- ---- 5--- ---- | 6--- ---- 3--- ----',
  bass: '8--- ---- 7--- ---- | 6--- ---- 5--- ----',
};

const CADENCE = {
  chords: '4--- ---- 1--- ---- | 2--- ---- 5--- ----',
  bass: '4--- ---- 3--- ---- | 2--- --4- 5--- 6-7-',
};

const THEME = '5--- 8-9a !9--- --5- | 6--- 8-9a !c--- --a-';

export const PAPER_LANTERNS = {
  id: 'paper-lanterns',
  name: 'Paper Lanterns',
  description: 'A gentle film theme for flute, strings and cello that swells and fades.',
  settings: { bpm: 72, keyRoot: 2, scale: 'major', gridLength: 32 },
  tracks: {
    melody: { sound: 'Flute', volume: 0.82, reverbDelay: 0.4 },
    chords: { sound: 'Strings', volume: 0.88, reverbDelay: 0.4 },
    bass: { sound: 'Cello', volume: 0.88, reverbDelay: 0.15 },
    rhythm: { sound: 'Brushes', volume: 0.76, reverbDelay: 0.15 },
  },
  sections: [
    { ...OPENING, melody: THEME },
    { ...CADENCE, ...BRUSHES, melody: '!d--- c-b- a--- 8-5- | 6--- b-a- 9--- --..' },
    { ...OPENING, ...BRUSHES, melody: THEME, closedHat: '..x.' },
    {
      ...CADENCE,
      ...BRUSHES,
      melody: '!d--- c-b- a--- 8-a- | b--- 9-6- 7-9- !c-e-',
      highTom: '.... .... .... .... | .... .... x.xx ....',
      lowTom: '.... .... .... .... | .... .... .... x-!x-',
    },
    {
      ...FULL_BEAT,
      melody: [
        '!f--- --ed !d--- c-b- | !c--- a-8- !9--- --..',
        'a--- ---- 8--- ---- | 8--- 5--- 7--- --..',
      ],
      chords: '!6--- ---- !4--- ---- | !1--- ---- !5--- ----',
      bass: '!6--- --6- !4--- --4- | !1--- --3- !5--- --5-',
    },
    {
      melody: 'd--- b-8- 9--- a-9- | 8--- ---- ---- ....',
      chords: '4--- ---- 5--- ---- | 1--- ---- ---- --..',
      bass: '4--- ---- 5--- ---- | 1--- ---- ---- --..',
      openHat: 'x... .... x... .... | .... .... .... ....',
      cymbal: '.... .... .... .... | x... .... .... ....',
    },
  ],
};
