import { createJamFromScore } from './notation';
import { FIRST_LIGHT } from './songs/firstLight';

function createExample(kind, score) {
  const { id, name, description } = score;
  return { id, kind, name, description, createJam: () => createJamFromScore(score) };
}

export const EXAMPLES = [createExample('song', FIRST_LIGHT)];
