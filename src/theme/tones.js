/** Pairs of color names for tinted tiles, badges and notices. */
export const tones = {
  accent: { fill: 'accentSurface', content: 'accent' },
  credit: { fill: 'creditSurface', content: 'credit' },
  earnings: { fill: 'earningsSurface', content: 'earnings' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  neutral: { fill: 'surfaceRaised', content: 'textMuted' },
  live: { fill: 'primary', content: 'white' },
  overlay: { fill: 'scrim', content: 'white' },
};
