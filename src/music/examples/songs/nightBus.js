// House in A minor over i–VI–III–VII, with piano stabs in groups of three steps.

const BEAT = {
  kick: '!x...',
  clap: '.... !x...',
  closedHat: 'x... x..x',
  openHat: '..x.',
};

const GROOVE = {
  chords: '!1-.1 -.1. !6-.6 -.6. | !3-.3 -.3. !7-.7 -.7.',
  bass: '..!8. .8.5 ..!6. .6.5 | ..!3. .3.5 ..!7. .7.5',
};

const HOOK = '!c-.a -.8. !d-.a -.8. | !c-.a -.c. !b-.9 -.7.';
const HOOK_ANSWER = '!c-.a -.8. !d-.a -.f. | !e-.c -.a. !9--- b-9-';
const CRASH = '!x... .... .... .... | .... .... .... ....';

export const NIGHT_BUS = {
  id: 'night-bus',
  name: 'Night Bus',
  description: 'Piano house that builds, breaks down and drops, with a sweeping lead.',
  settings: { bpm: 124, swing: 0.15, keyRoot: 9, scale: 'minor', gridLength: 32 },
  tracks: {
    melody: { sound: 'Bright lead', volume: 0.8, reverbDelay: 0.45, filter: 0.35 },
    chords: { sound: 'Grand piano', volume: 0.82, reverbDelay: 0.2, compDist: 0.2 },
    bass: { sound: 'Organ bass', volume: 0.92 },
    rhythm: { sound: 'Club', volume: 0.78, compDist: 0.2 },
  },
  sections: [
    {
      ...GROOVE,
      kick: '!x...',
      closedHat: '..x.',
      melody: '.... ..5. 8... .... | .... ..5. 7... ....',
    },
    {
      ...GROOVE,
      ...BEAT,
      melody: '..5. 8.5. ..6. 8.a. | ..5. 7.5. ..4. 7.9.',
      snare: '.... .... .... .... | .... .... ...x .xxx',
    },
    { ...GROOVE, ...BEAT, melody: HOOK, cymbal: CRASH },
    { ...GROOVE, ...BEAT, melody: HOOK_ANSWER },
    {
      melody: '!d--- ---- b--- 8--- | !c--- ---- a--- 8---',
      chords: '4--- ---- ---- ---- | 1--- ---- ---- ----',
      bass: '4--- ---- ---- ---- | 1--- ---- ---- ----',
      cymbal: CRASH,
    },
    {
      melody: '6.8. a.8. 6.8. a.d. | 79b9 79be !9be9 !b-..',
      chords: '6--- 6--- 6--- 6--- | 7-7- 7-7- !7-!7- !7-..',
      bass: '6--- ---- ---- ---- | 7--- ---- ---- ....',
      snare: 'x... x... x.x. x.x. | x--- ---- !x--- --..',
    },
    { ...GROOVE, ...BEAT, melody: HOOK, cymbal: CRASH, highTom: '.... ...x ..x. ....' },
    {
      ...GROOVE,
      ...BEAT,
      melody: HOOK_ANSWER,
      highTom: '.... ...x ..x. .... | .... ...x .xx. ....',
      lowTom: '.... .... .... .... | .... .... ...x .x.x',
    },
  ],
};
