// Calypso in F major over I–IV–V–I, on a 3 + 3 + 2 pulse. Repeated notes are steel drum rolls.
// On this drum set the clap is claves, the hats are shaker and tambourine, the toms conga and bongo.

const BEAT = {
  kick: '!x... x... !x... x...',
  snare: '...x ..x. ...x ..x.',
  closedHat: '!x.xx',
};

const CHORUS_BEAT = {
  ...BEAT,
  clap: 'x..x ..x. ..x. x...',
  openHat: '.... .x.. .... .x..',
  lowTom: '.... .... .... ..xx',
  highTom: '.x.. ...x .x.. ....',
};

const VERSE = {
  chords: '..!1- .1!1- ..!4- .4!4- | ..!5- .5!5- ..!1- .1!1-',
  bass: '!1--3 --5- !4--6 --4- | !5--2 --5- !1--3 --5-',
};

const CHORUS = {
  chords: '..!4- .4!4- ..!1- .1!1- | ..!5- .5!5- ..!1- .1!1-',
  bass: '!4--4 --6- !1--3 --5- | !5--5 --2- !1-1- 2-3-',
};

// The chorus is played in thirds.
const CHORUS_HOOK = [
  '!bbbb -.b- !a--a --8- | !9-99 -.b- !a--- ....',
  '8888 -.8- 8--8 --5- | 7-77 -.9- 8--- ....',
];

export const MANGO_MARKET = {
  id: 'mango-market',
  name: 'Mango Market',
  description: 'Sunny calypso for steel drum, strummed guitar and hand drums.',
  settings: { bpm: 112, swing: 0.1, keyRoot: 5, scale: 'major', gridLength: 32 },
  tracks: {
    melody: { sound: 'Steel drum', volume: 0.76, reverbDelay: 0.2 },
    chords: { sound: 'Folk guitar', volume: 0.74, reverbDelay: 0.1 },
    bass: { sound: 'Finger bass', volume: 0.82, compDist: 0.15 },
    rhythm: { sound: 'Hand drums', volume: 0.8, reverbDelay: 0.08 },
  },
  sections: [
    { ...VERSE, ...BEAT, melody: '!5-35 -8-5 !6-46 -8-6 | !5-79 -7-5 !8--- ....' },
    {
      ...VERSE,
      ...BEAT,
      melody: '!5-35 -8-5 !6-46 -8-6 | !5-42 -4-2 !1--- .589',
      highTom: '.... .... .... .... | .... .... .xx. x...',
      lowTom: '.... .... .... .... | .... .... ...x .x!xx',
    },
    { ...CHORUS, ...CHORUS_BEAT, melody: CHORUS_HOOK, cymbal: 'x... .... .... ....' },
    {
      ...CHORUS,
      ...CHORUS_BEAT,
      melody: [
        '!bbbb -.d- !c--a --8- | !9-a9 -.7- !8888 8...',
        '8888 -.b- a--8 --5- | 7-87 -.5- 3333 3...',
      ],
    },
    {
      melody: '!8-8- .8.. .... .... | !9-9- .9.. .... .589',
      chords: '!1-1- .1.. .... .... | !5-5- .5.. .... ....',
      bass: '!1-1- .1.. .... .... | !5-5- .5.. .... .123',
      kick: '!x.x. .x.. .... ....',
      closedHat: '!x.xx',
      highTom: '.... .... !xx.x .... | .... ...x !x--- ....',
      lowTom: '.... .... ..x. !x.xx | .... .... .... !x---',
    },
    { ...CHORUS, ...CHORUS_BEAT, melody: CHORUS_HOOK, cymbal: 'x... .... .... ....' },
  ],
};
