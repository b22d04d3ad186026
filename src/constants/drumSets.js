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
  {
    name: 'Drum machine',
    pads: [
      createPad('BD', 'Deep kick', 36),
      createPad('SD', 'Snare', 40),
      createPad('CP', 'Clap', 39),
      createPad('CH', 'Closed hat', 42),
      createPad('OH', 'Open hat', 46),
      createPad('LT', 'Low tom', 45),
      createPad('HT', 'High tom', 50),
      createPad('CB', 'Cowbell', 56),
    ],
  },
  {
    name: 'Club',
    pads: [
      createPad('BD', 'Kick', 36),
      createPad('SD', 'Snare', 40),
      createPad('CP', 'Clap', 39),
      createPad('CH', 'Closed hat', 42),
      createPad('OH', 'Open hat', 46),
      createPad('LT', 'Low tom', 43),
      createPad('HT', 'High tom', 48),
      createPad('CR', 'Crash cymbal', 57),
    ],
  },
  {
    name: 'Lo-fi',
    pads: [
      createPad('BD', 'Dusty kick', 35),
      createPad('SD', 'Dusty snare', 38),
      createPad('SNP', 'Finger snap', 39),
      createPad('CH', 'Closed hat', 42),
      createPad('OH', 'Open hat', 46),
      createPad('LT', 'Low tom', 45),
      createPad('HT', 'High tom', 50),
      createPad('RD', 'Ride cymbal', 59),
    ],
  },
  {
    name: 'Brushes',
    pads: [
      createPad('BD', 'Soft kick', 35),
      createPad('SD', 'Brushed snare', 38),
      createPad('RIM', 'Rim click', 37),
      createPad('PH', 'Pedal hat', 44),
      createPad('SW', 'Brush sweep', 46),
      createPad('LT', 'Floor tom', 41),
      createPad('HT', 'High tom', 48),
      createPad('RD', 'Ride cymbal', 51),
    ],
  },
  {
    name: 'Hand drums',
    pads: [
      createPad('CJ', 'Cajón bass', 36),
      createPad('SL', 'Cajón slap', 38),
      createPad('CL', 'Claves', 75),
      createPad('SH', 'Shaker', 70),
      createPad('TB', 'Tambourine', 54),
      createPad('CG', 'Conga', 64),
      createPad('BG', 'Bongo', 60),
      createPad('TRI', 'Triangle', 81),
    ],
  },
  {
    name: 'Arcade',
    pads: [
      createPad('BD', 'Kick', 36),
      createPad('SD', 'Snare', 40),
      createPad('ZAP', 'Laser zap', 39),
      createPad('TK', 'Tick', 42),
      createPad('HS', 'Hiss', 46),
      createPad('LB', 'Low bleep', 45),
      createPad('HB', 'High bleep', 50),
      createPad('EXP', 'Explosion', 49),
    ],
  },
  {
    name: 'Kitchen',
    pads: [
      createPad('BIN', 'Bin thump', 36),
      createPad('BOX', 'Cereal box', 38),
      createPad('SPN', 'Spoons', 37),
      createPad('SLT', 'Salt shaker', 70),
      createPad('STM', 'Steam', 46),
      createPad('POT', 'Big pot', 68),
      createPad('MUG', 'Mug', 67),
      createPad('LID', 'Pan lid', 55),
    ],
  },
];
