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
