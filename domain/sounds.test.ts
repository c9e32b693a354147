import { soundSelectionSchema } from './sounds';

test.each([
  [
    'a removed sound',
    { soundIds: ['train', 'rain'], volumes: { train: 1 } },
    { soundIds: ['rain'], volumes: {} },
  ],
  [
    'a repeated sound',
    { soundIds: ['rain', 'rain'], volumes: {} },
    { soundIds: ['rain'], volumes: {} },
  ],
  [
    'three sounds',
    { soundIds: ['rain', 'ocean', 'wind'] },
    { soundIds: ['rain', 'ocean'], volumes: {} },
  ],
  [
    'a volume out of range',
    { soundIds: [], volumes: { rain: 7, ocean: 0.2 } },
    { soundIds: [], volumes: { ocean: 0.2 } },
  ],
  ['a value of another type', 42, { soundIds: [], volumes: {} }],
])('keeps the valid part of a stored selection with %s', (_description, stored, expected) => {
  expect(soundSelectionSchema.parse(stored)).toEqual(expected);
});
