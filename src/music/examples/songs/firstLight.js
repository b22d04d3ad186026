// Pop in C major. The verse moves I–V–vi–IV; the chorus lifts the hook over IV–V–I–vi.

const BEAT = {
  kick: '!x... ..x. x... ....',
  snare: '.... !x... .... !x...',
  closedHat: '!x.x. x.x. !x.x. x.x.',
};

const CHORUS_BEAT = {
  kick: '!x... x... !x... x...',
  snare: '.... !x... .... !x...',
  clap: '.... x... .... x...',
  closedHat: 'x... x... x... x..x',
  openHat: '..x. ..x. ..x. ..x.',
};

const CRASH = '!x... .... .... .... | .... .... .... ....';

const VERSE = {
  chords: '1--- ---- 5--- ---- | 6--- ---- 4--- ----',
  bass: '!1--. ..1. 5--. ..5. | !6--. ..6. 4--. 4.2.',
};

const CHORUS = {
  chords: '!4--4 --4- !5--5 --5- | !1--1 --1- !6--6 --6-',
  bass: '!4-.4 -.4. !5-.5 -.5. | !1-.1 -.8. !6-.6 -.5.',
};

export const FIRST_LIGHT = {
  id: 'first-light',
  name: 'First Light',
  description: 'Bright, easy pop, made with the four sounds that every new jam starts with.',
  settings: { bpm: 108, keyRoot: 0, scale: 'major', gridLength: 32 },
  tracks: {
    melody: { sound: 'Electric piano', volume: 0.85, reverbDelay: 0.3 },
    chords: { sound: 'Warm pad', volume: 0.76, reverbDelay: 0.2 },
    bass: { sound: 'Round bass', volume: 0.86 },
    rhythm: { sound: 'Studio', volume: 0.8, compDist: 0.15 },
  },
  sections: [
    {
      ...VERSE,
      ...BEAT,
      melody: '!5--3 --5- 9--7 --5- | !6--8 --a- 8--- ....',
    },
    {
      ...VERSE,
      ...BEAT,
      melody: '!5--3 --5- 9--7 --5- | !6--8 --a- b-a- 8-9-',
      snare: '.... !x... .... !x... | .... !x... ..xx ....',
      highTom: '.... .... .... .... | .... .... .... !xx..',
      lowTom: '.... .... .... .... | .... .... .... ..!xx',
    },
    {
      ...CHORUS,
      ...CHORUS_BEAT,
      melody: '!d--c --a- !c--- 9-8- | !a--- --c- a-9- 8---',
      cymbal: CRASH,
    },
    {
      ...CHORUS,
      ...CHORUS_BEAT,
      melody: '!d--c --a- !c--- d-e- | !f--- --c- a--- ..89',
    },
    {
      melody: '!a--- 8-6- ---- ..89 | !b--- 9-6- 7--- 9---',
      chords: '6--- ---- 4--- ---- | 2--- ---- 5--- ----',
      bass: '6--- ---- 4--- ---- | 2--- ---- 5-5- !5-5-',
      kick: 'x... .... x... .... | x... .... x... x...',
      clap: '.... x... .... x... | .... x... .... ....',
      snare: '.... .... .... .... | .... .... x--- !x---',
    },
    {
      ...CHORUS,
      ...CHORUS_BEAT,
      melody: '!d--c --a- !c--- 9-8- | !a--- --c- a-9- 8---',
      cymbal: CRASH,
    },
    {
      melody: '!d--c --a- !c--- a-9- | !8--- ---- ---- ....',
      chords: '!4--4 --4- !5--5 --5- | !1--- ---- ---- ----',
      bass: '!4-.4 -.4. !5-.5 -.5. | !1--- ---- ---- ....',
      kick: '!x... x... !x... x... | !x... .... .... ....',
      snare: '.... !x... .... !x.xx | .... .... .... ....',
      openHat: '..x. ..x. ..x. .... | .... .... .... ....',
      cymbal: '.... .... .... .... | !x... .... .... ....',
    },
  ],
};
