// The mark is a heart struck like a coin: a rim and a cent sign. Paths use a 100 × 100 view box.
export const HEART_PATH =
  'M50 92c-2 0-4-.7-5.6-2C24 74 4 58 4 35 4 20 15.5 9 29.5 9 38 9 45.2 13 50 19.5 54.8 13 62 9 70.5 9 84.5 9 96 20 96 35c0 23-20 39-40.4 55-1.6 1.3-3.6 2-5.6 2Z';
export const RIM_TRANSFORM = 'translate(8.5 8.3) scale(0.83)';
export const CENT_PATH = 'M59.5 42.5a12 12 0 1 0 0 16M50.5 32.5v5M50.5 63.5v5';
