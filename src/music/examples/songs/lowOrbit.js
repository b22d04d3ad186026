// Half-time trap in C♯ minor over i–VI, then iv–v. A held hat is a roll.

const BEAT = {
  kick: '!x... ..x. .... ..x. | .... x... ...x ....',
  clap: '.... .... !x... ....',
  snare: '.... .... x... .... | .... .... x... ...x',
  closedHat: '!x.x. x.x. !x.x. x--- | !x.x. x--. !x.x. ..x.',
  openHat: '.... .... .... .... | .... .... .... x...',
};

const VERSE = {
  chords: '1--- ---- ---- ---- | 6--- ---- ---- ----',
  bass: '!1--- --1- ---- ..8- | .... !6--- ---3 ----',
};

const LIFT = {
  chords: '4--- ---- ---- ---- | 5--- ---- ---- ----',
  bass: '!4--- --4- ---- ..8- | .... !5--- ---7 --5-',
};

const HOOK = '!c--8 --a- 9--- 8-5- | !d--8 --a- c--- a-8-';
const HOOK_ANSWER = '!b--8 --d- c--- b-8- | !9--7 --c- 9--- 7-5-';

export const LOW_ORBIT = {
  id: 'low-orbit',
  name: 'Low Orbit',
  description: 'Dark, roomy trap: a music box and a choir over a booming 808.',
  settings: { bpm: 140, keyRoot: 1, scale: 'minor', gridLength: 32 },
  tracks: {
    melody: { sound: 'Music box', volume: 0.76, reverbDelay: 0.5 },
    chords: { sound: 'Choir', volume: 0.76, reverbDelay: 0.35, filter: 0.25 },
    bass: { sound: '808 bass', volume: 0.9, compDist: 0.3 },
    rhythm: { sound: 'Drum machine', volume: 0.82 },
  },
  sections: [
    { melody: HOOK, chords: VERSE.chords },
    {
      melody: HOOK_ANSWER,
      chords: LIFT.chords,
      closedHat: 'x... x... x... x... | x.x. x.x. x--- ....',
      snare: '.... .... .... .... | .... .... .... !x.xx',
    },
    { ...VERSE, ...BEAT, melody: HOOK },
    { ...LIFT, ...BEAT, melody: HOOK_ANSWER },
    {
      ...VERSE,
      ...BEAT,
      melody: [HOOK, '5--- ---- 3--- ---- | 3--- ---- 6--- ----'],
      cymbal: '.... ..x. .... x... | ..x. .... .... ....',
    },
    {
      ...LIFT,
      ...BEAT,
      melody: [
        '!b--8 --d- !f--- d-b- | !e--c --9- c--- ....',
        '6--- ---- 4--- ---- | 5--- ---- 7--- ....',
      ],
      highTom: '.... .... .... .... | .... .... .xx. ....',
      lowTom: '.... .... .... .... | .... .... .... .xx.',
    },
  ],
};
