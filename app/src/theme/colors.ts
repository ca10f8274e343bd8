export const colors = {
  page: '#F9F8F7',
  card: '#FFFFFF',
  inset: '#EFEEEB',
  line: '#E5E2DE',
  /** The outline of a control that has nothing else to show it. */
  strongLine: '#968B7A',

  text: '#17140F',
  textSoft: '#473E31',
  /** Too faint on an inset or a tint. */
  textMuted: '#796D5B',
  textInverse: '#FFFFFF',

  /** A fill under dark text, never a text colour. */
  amber: '#F39120',
  amberPressed: '#D5770B',
  amberText: '#A55709',
  amberTint: '#F0E3D3',

  success: '#1F6B4A',
  successTint: '#E6F0E9',
  danger: '#A31B2F',
  dangerTint: '#F9EBEC',

  /** Dark enough for white text over any photo. */
  scrim: 'rgba(23, 20, 15, 0.62)',
  /** The clear end of a gradient into `scrim`. */
  scrimClear: 'rgba(23, 20, 15, 0)',
  /** Under a dark icon on a photo. */
  veil: 'rgba(255, 255, 255, 0.92)',
  veilClear: 'rgba(255, 255, 255, 0)',
  shadow: 'rgba(23, 20, 15, 0.16)',
} as const;

export const brass = {
  shine: '#FBD58A',
  body: '#EFA63C',
  shade: '#B96A12',
  hole: '#5A3208',
} as const;
