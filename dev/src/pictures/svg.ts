import { BRASS, DARK_BRASS, LIGHT_BRASS } from './colours';

/** Every picture is drawn on a sheet 800 high, with x = 0 down its middle. */
const SHEET_HEIGHT = 800;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const moved = (transform: string, ...drawing: string[]) =>
  `<g transform="${transform}">${drawing.join('')}</g>`;

/** The right side of a drawing, and its reflection. */
export const bothSides = (...drawing: string[]) =>
  moved('scale(-1 1)', ...drawing) + drawing.join('');

/** A whole outline from its right half, which starts and ends at x = 0 and uses absolute points. */
export const whole = (half: string) =>
  `${half} ${half.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x: string, y: string) => `${-x} ${y}`)}`;

export const fill = (d: string, paint: string, opacity = 1) =>
  `<path d="${d}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const line = (d: string, paint: string, width: number, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const dashes = (d: string, paint: string, width: number, rhythm: string) =>
  `<path d="${d}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-dasharray="${rhythm}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, paint: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const dot = (x: number, y: number, radius: number, paint: string, opacity = 1) =>
  oval(x, y, radius, radius, paint, opacity);

/** The outline of a rectangle, with rounded corners if asked. */
export const box = (x: number, y: number, width: number, height: number, r = 0) =>
  `M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  `h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}Z`;

export const WHOLE_SHEET = box(-1000, -100, 2000, 1000);

export const shadowed = (...drawing: string[]) =>
  `<g filter="url(#shadow)">${drawing.join('')}</g>`;

const SHARED_PAINTS = `
  <filter id="shadow" x="-15%" y="-10%" width="135%" height="130%" color-interpolation-filters="sRGB">
    <feDropShadow dx="9" dy="12" stdDeviation="8" flood-color="#3B2412" flood-opacity=".28"/>
  </filter>
  <linearGradient id="brass" x2="1" y2="1">
    <stop stop-color="${LIGHT_BRASS}"/><stop offset=".5" stop-color="${BRASS}"/><stop offset="1" stop-color="${DARK_BRASS}"/>
  </linearGradient>
  <linearGradient id="daylight" gradientUnits="userSpaceOnUse" x1="-200" x2="200" y2="800">
    <stop stop-color="#FFF6E0" stop-opacity=".16"/><stop offset=".5" stop-color="#FFF6E0" stop-opacity="0"/>
    <stop offset=".5" stop-color="#4A2A10" stop-opacity="0"/><stop offset="1" stop-color="#4A2A10" stop-opacity=".1"/>
  </linearGradient>
  <radialGradient id="gloom"><stop stop-color="#2A1608"/><stop offset="1" stop-color="#2A1608" stop-opacity="0"/></radialGradient>
  <radialGradient id="gleam"><stop stop-color="#FFF"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/></radialGradient>`;

export interface Size {
  width: number;
  height: number;
}

export function sheet({ width, height }: Size, drawing: string): string {
  const span = (SHEET_HEIGHT * width) / height;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${-span / 2} 0 ${span} ${SHEET_HEIGHT}">
    <defs>${SHARED_PAINTS}</defs>${drawing}${fill(WHOLE_SHEET, 'url(#daylight)')}</svg>`;
}
