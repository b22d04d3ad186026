// Lo-fi in E♭ major. The chords step down IV–iii–ii–I, and the guitar rests on their sevenths.

const BEAT = {
  kick: '!x... ...x ..x. .... | !x... ...x .xx. ....',
  snare: '.... !x... .... !x... | .... !x... .... !x..x',
  closedHat: '!x.x. x.xx !x.x. x.x.',
};

const DESCENT = {
  chords: '4--- --4- 3--- --3- | 2--- --2- 1--- ----',
  bass: '!4--- ...4 3--- ...3 | !2--- ...2 1--- 2-3-',
};

const TURNAROUND = {
  chords: '2--2 ---- 5--5 ---- | 1--1 ---- 6--6 ----',
  bass: '!2--- 4-.6 5--- 2-.5 | !1--- 3-.5 6--- 5-3-',
};

const HOOK = '..68 !a--- ..57 9--- | ..46 !8--6 7--- 5---';

export const RAINY_WINDOW = {
  id: 'rainy-window',
  name: 'Rainy Window',
  description: 'Slow lo-fi with a lazy swing, soft keys and a nylon guitar.',
  settings: { bpm: 76, swing: 0.6, keyRoot: 3, scale: 'major', gridLength: 32 },
  tracks: {
    melody: { sound: 'Guitar', volume: 0.82, reverbDelay: 0.35 },
    chords: { sound: 'Mellow keys', volume: 0.88, reverbDelay: 0.15, filter: 0.2 },
    bass: { sound: 'Double bass', volume: 0.85 },
    rhythm: { sound: 'Lo-fi', volume: 0.8, compDist: 0.3 },
  },
  sections: [
    { ...DESCENT, melody: HOOK, clap: '.... x...', closedHat: '..x.' },
    { ...DESCENT, ...BEAT, melody: '..68 !a--c a-9- 7--- | ..89 !a-86 5--- ..32' },
    {
      ...TURNAROUND,
      ...BEAT,
      melody: '!4--6 -8a- 9--- .765 | !3--5 -79- 8--- .653',
      openHat: '.... .... .... ...x | .... .... .... ....',
    },
    {
      ...TURNAROUND,
      ...BEAT,
      melody: '!4--6 -8a- !c--a 9-7- | !9--a --c- !a--- ....',
      cymbal: 'x... x..x',
      closedHat: '.... x...',
      lowTom: '.... .... .... .... | .... .... .... .xx.',
    },
    { ...DESCENT, ...BEAT, melody: HOOK, clap: '.... x...' },
    {
      melody: [
        '..46 !8--6 7--- 5-2- | 3--- ---- ---- ....',
        '.... .... .... .... | .57- ---- ---- ....',
      ],
      chords: '2--- --2- 5--- --5- | 1--- ---- ---- ----',
      bass: '!2--- ...2 5--- ...5 | !1--- ---- ---- ....',
      kick: '!x... ...x ..x. .... | x... .... .... ....',
      clap: '.... x... .... x... | .... .... .... ....',
      cymbal: '.... .... .... .... | x... .... .... ....',
    },
  ],
};
