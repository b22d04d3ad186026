import { LESSONS } from './lessons';
import { createJamFromScore } from './notation';
import { FIRST_LIGHT } from './songs/firstLight';
import { LOW_ORBIT } from './songs/lowOrbit';
import { MANGO_MARKET } from './songs/mangoMarket';
import { NIGHT_BUS } from './songs/nightBus';
import { PAPER_LANTERNS } from './songs/paperLanterns';
import { PIXEL_QUEST } from './songs/pixelQuest';
import { POCKET_CHANGE } from './songs/pocketChange';
import { RAINY_WINDOW } from './songs/rainyWindow';

const SONGS = [
  FIRST_LIGHT,
  RAINY_WINDOW,
  NIGHT_BUS,
  MANGO_MARKET,
  POCKET_CHANGE,
  PIXEL_QUEST,
  LOW_ORBIT,
  PAPER_LANTERNS,
];

function createExample(kind, score) {
  const { id, name, description } = score;
  return { id, kind, name, description, createJam: () => createJamFromScore(score) };
}

/** A score is parsed only when its createJam() is called, so examples cost nothing at launch. */
export const EXAMPLES = [
  ...SONGS.map((score) => createExample('song', score)),
  ...LESSONS.map((score) => createExample('lesson', score)),
];
