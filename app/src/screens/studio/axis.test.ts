import { axisFor } from './axis';

test.each([
  [
    [0, 0],
    [2, 1, 0],
  ],
  [
    [0, 7],
    [8, 4, 0],
  ],
  [
    [412, 412],
    [414, 413, 412],
  ],
  [
    [12_340, 11_980, 12_210],
    [12_500, 12_200, 11_900],
  ],
  [
    [3, 500_000],
    [600_000, 300_000, 0],
  ],
])('counts of %j get the axis %j', (counts, axis) => {
  expect(axisFor(counts)).toEqual(axis);
});
