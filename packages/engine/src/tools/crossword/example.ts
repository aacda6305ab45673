import type { CrosswordPayload } from './settings';

const CLUES = {
  Mercury: 'Planet nearest the Sun',
  Venus: 'Hottest planet',
  Earth: 'The planet under your feet',
  Mars: 'The red planet',
  Jupiter: 'Largest planet',
  Saturn: 'It has the brightest rings',
  Uranus: 'Planet that spins on its side',
  Neptune: 'Farthest planet from the Sun',
  Comet: 'Icy visitor with a tail',
  Asteroid: 'Rock in a belt beyond Mars',
  Orbit: 'Path around a star',
  Gravity: 'Force that keeps you on the ground',
  Eclipse: 'When the Moon hides the Sun',
  Telescope: 'It makes far things look near',
  'Milky Way': 'Our galaxy',
};

export const EXAMPLE: Partial<CrosswordPayload> = {
  title: 'The Solar System',
  entries: Object.entries(CLUES).map(([word, clue]) => ({ word, clue })),
};
