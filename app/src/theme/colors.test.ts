import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { colors } from './colors';

const source = path.join(__dirname, '..');
const COLOUR =
  /['"`]#[\da-f]{3,8}['"`]|\b(rgb|hsl)a?\(|(color|fill|stroke)(: |=)['"](?!transparent|none)[a-z]+['"]/i;

test('no colour is written outside the theme', () => {
  const files = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  const coloured = files.filter((file) =>
    COLOUR.test(readFileSync(path.join(source, file), 'utf8')),
  );
  expect(coloured).toEqual([path.join('theme', 'colors.ts')]);
});

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['textMuted', 'page'],
  ['textSoft', 'inset'],
  ['textSoft', 'amberTint'],
  ['text', 'amberPressed'],
  ['amberText', 'inset'],
  ['success', 'successTint'],
  ['danger', 'dangerTint'],
  ['textInverse', 'danger'],
] as const)('%s on %s has a contrast of 4.5', (ink, ground) => {
  const [darker, lighter] = [colors[ink], colors[ground]].map(luminance).sort((a, b) => a - b);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
