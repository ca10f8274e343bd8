export const INK = '#2A1D14';
export const CREAM = '#F7F0E2';
export const BRASS = '#C99A45';
export const LIGHT_BRASS = '#F8E3A3';
export const DARK_BRASS = '#8A6021';

const parseChannels = (colour: string) =>
  [1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16));

export function mix(colour: string, other: string, ratio: number): string {
  const target = parseChannels(other);
  const mixed = parseChannels(colour).map((value, i) => value + ((target[i] ?? 0) - value) * ratio);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

export const darken = (colour: string, ratio: number) => mix(colour, '#140C08', ratio);
export const lighten = (colour: string, ratio: number) => mix(colour, '#FFFDF8', ratio);
export const isDark = (colour: string) => parseChannels(colour).reduce((a, b) => a + b) < 400;
