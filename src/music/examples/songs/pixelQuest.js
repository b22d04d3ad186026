// Chiptune in D minor: a theme over i–VI–VII–i, then a brighter stage over III–VII–iv–VI.

const BEAT = {
  kick: '!x... ..x. x... ....',
  snare: '.... !x...',
  closedHat: 'x.xx',
};

const FILL = {
  snare: '.... !x... .... !x... | .... !x... !x--- ....',
  highTom: '.... .... .... .... | .... .... .... xx..',
  lowTom: '.... .... .... .... | .... .... .... ..xx',
};

const THEME = {
  chords: '..1. ..1. ..6. ..6. | ..7. ..7. ..1. ..1.',
  bass: '!1.8. 1.8. !6.3. 6.3. | !7.4. 7.4. !1.8. 5.8.',
};

const STAGE = {
  chords: '!3--3 --3- !7--7 --7- | !4--4 --4- !6--6 --6-',
  bass: '!3.33 7.3. !7.77 4.7. | !4.44 8.4. !6.66 3.6.',
};

const HOOK = '!8-5- 8-9a !a--8 --6- | !7-4- 7-89 !8--- 5-..';
const EXPLOSION = '!x... .... .... .... | .... .... .... ....';

export const PIXEL_QUEST = {
  id: 'pixel-quest',
  name: 'Pixel Quest',
  description: 'A fast video game theme, with a boss fight in the middle.',
  settings: { bpm: 148, keyRoot: 2, scale: 'minor', gridLength: 32 },
  tracks: {
    melody: { sound: 'Chip lead', volume: 0.76, reverbDelay: 0.18 },
    chords: { sound: 'Synth pluck', volume: 0.78 },
    bass: { sound: 'Chip bass', volume: 0.9 },
    rhythm: { sound: 'Arcade', volume: 0.74 },
  },
  sections: [
    { ...THEME, ...BEAT, melody: HOOK, cymbal: EXPLOSION },
    { ...THEME, ...BEAT, ...FILL, melody: '!8-5- 8-9a !d--c --a- | !b-a- 9-7- !8--- 5789' },
    { ...STAGE, ...BEAT, melody: '!a--- -7ac !b--- 9-7- | !8--- -68b !a--- 8-6-' },
    { ...STAGE, ...BEAT, ...FILL, melody: '!a--- -7ac !e--- c-b- | !d--- b-8- !a-d- !f---' },
    {
      melody: '!858a 858a !858c 858a | !868a 868a !979b 979e',
      chords: '!1... ..!1. .... !1... | !6... ..!6. !7... ..!7.',
      bass: '!1111 11!81 1111 !8111 | !6666 66!36 !7777 77!47',
      kick: '!x...',
      clap: '.... ..x. .... !x..x',
      openHat: '..x.',
      cymbal: EXPLOSION,
    },
    { ...THEME, ...BEAT, melody: HOOK, openHat: '.... .x..', cymbal: EXPLOSION },
    {
      melody: '!68ad a-d- !79be b-e- | !f-.f f.!f- ---- ....',
      chords: '!6--6 --6- !7--7 --7- | !1-.1 1.!1- ---- ....',
      bass: '!6.6. 6.6. !7.7. 7.7. | !8-.8 8.!1- ---- ....',
      kick: '!x... x... !x... x... | !x..x x.!x. .... ....',
      snare: '..x. ..x. x.x. x--- | .... .... .... ....',
      cymbal: '.... .... .... .... | .... ..!x. .... ....',
    },
  ],
};
