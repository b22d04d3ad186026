const createPad = (shortLabel, fullName, midiNote) => ({ shortLabel, fullName, midiNote });

export const CLOSED_HAT_ROW = 3;
export const OPEN_HAT_ROW = 4;

/** `pads` is indexed by row. Jams store the index of a set, so new sets go at the end. */
export const DRUM_SETS = [
  {
    name: 'Studio',
    pads: [
      createPad('BD', 'Kick', 36),
      createPad('SD', 'Snare', 38),
      createPad('CP', 'Clap', 39),
      createPad('CH', 'Closed hat', 42),
      createPad('OH', 'Open hat', 46),
      createPad('LT', 'Low tom', 45),
      createPad('HT', 'High tom', 50),
      createPad('CY', 'Cymbal', 49),
    ],
  },
];
