export const colors = {
  orange: '#FF4000',
  ink: '#111111',
  white: '#FFFFFF',
  field: '#F4F4F4',
  quiet: '#EDEDED',
  line: '#E0E0E0',
  muted: '#666666',
  onInkMuted: '#C8C8C8',
  tint: '#FFE8D3',
  /** The brand orange is too light for small text on white or grey. */
  orangeText: '#C73200',
  error: '#B00020',
  errorTint: '#FCE3E3',
  success: '#007A29',
  successTint: '#E6F5EA',
  faintWord: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(17, 17, 17, 0.55)',
} as const;

export type ColorName = keyof typeof colors;

/** A bib such as "Blue 12" is drawn in its colour, under text that can be read on it. */
export const BIB_COLORS = new Map<string, { fill: string; text: ColorName }>([
  ['red', { fill: '#C8102E', text: 'white' }],
  ['maroon', { fill: '#7A1230', text: 'white' }],
  ['pink', { fill: '#FF9CC7', text: 'ink' }],
  ['orange', { fill: '#FF8A1F', text: 'ink' }],
  ['yellow', { fill: '#FFDD00', text: 'ink' }],
  ['gold', { fill: '#E6B422', text: 'ink' }],
  ['lime', { fill: '#A6E22E', text: 'ink' }],
  ['green', { fill: colors.success, text: 'white' }],
  ['teal', { fill: '#00747A', text: 'white' }],
  ['blue', { fill: '#0B57D0', text: 'white' }],
  ['navy', { fill: '#14275E', text: 'white' }],
  ['purple', { fill: '#6B2FB3', text: 'white' }],
  ['brown', { fill: '#6F4522', text: 'white' }],
  ['black', { fill: colors.ink, text: 'white' }],
  ['grey', { fill: colors.muted, text: 'white' }],
  ['gray', { fill: colors.muted, text: 'white' }],
  ['white', { fill: colors.white, text: 'ink' }],
]);
