// Funk in E minor. The bass riff carries the verse, and the trumpet answers in its gaps.

const BEAT = {
  kick: '!x..x ..x. ..x. ....',
  snare: '.... !x..x .x.. !x...',
  closedHat: '!x.x. x.x. !x.x. x...',
  openHat: '.... .... .... ..x.',
};

const FILL = {
  snare: '.... !x..x .x.. !x... | .... !x... !xx.x ....',
  highTom: '.... .... .... .... | .... .... ..x. !xx..',
  lowTom: '.... .... .... .... | .... .... .... ..!xx',
};

const VERSE = {
  chords: '..1. !1..1 .1.. !1-.. | ..1. !1..1 .1.. !4-7.',
  bass: '!1-.1 ..!8. .71. 3.45 | !1-.1 ..!8. .78. 4.!75',
};

const CHORUS = {
  chords: '!6-.6 ..6. !7-.7 ..7. | !1-.1 ..1. .1.1 !1-..',
  bass: '!6-.6 ..3. !7-.7 ..4. | !1-.!8 ..1. .!8.7 5.45',
};

const HOOK = '!a-.8 -.a- !b-.9 -.7- | !8--- .578 .a.8 !8-..';

export const POCKET_CHANGE = {
  id: 'pocket-change',
  name: 'Pocket Change',
  description: 'Tight funk with slap bass, trumpet stabs and a drum break.',
  settings: { bpm: 102, swing: 0.3, keyRoot: 4, scale: 'minor', gridLength: 32 },
  tracks: {
    melody: { sound: 'Trumpet', volume: 0.8, reverbDelay: 0.15 },
    chords: { sound: 'Funky keys', volume: 0.76, filter: 0.3 },
    bass: { sound: 'Slap bass', volume: 0.9, compDist: 0.25 },
    rhythm: { sound: 'Studio', volume: 0.8, compDist: 0.3 },
  },
  sections: [
    { ...VERSE, ...BEAT, melody: '!8... .... .... .... | .... .... ..57 !8.!7.' },
    { ...VERSE, ...BEAT, ...FILL, melody: '!8-.5 7.8. .543 1-.. | ..34 !5.5. .7.5 4-57' },
    {
      ...CHORUS,
      ...BEAT,
      melody: HOOK,
      clap: '.... x...',
      cymbal: '!x... .... .... .... | .... .... .... ....',
    },
    {
      ...CHORUS,
      ...BEAT,
      melody: '!a-.8 -.a- !b-.c -.e- | !c--- -ba8 .7.5 !8-..',
      clap: '.... x...',
    },
    {
      ...BEAT,
      ...FILL,
      melody: '!8... .... .... .... | !7.!8. .... .... ....',
      chords: '!1... .... .... .... | !7.!1. .... .... ....',
      bass: '!1-.. .... .1!81 .578 | !7.!8. .... .... 1345',
      kick: '!x.x. .... ..xx .... | !x.!x. .... .... ....',
    },
    {
      ...CHORUS,
      ...BEAT,
      melody: HOOK,
      clap: '.... x...',
      cymbal: '!x... .... .... .... | .... .... .... ....',
    },
  ],
};
