/** The Rousebell mark: a swinging bell that holds a speech bubble. Shared with the icon script. */
export const BRAND_MARK = {
  /** Side of the square view box. The mark fits inside the inscribed circle. */
  size: 100,
  transform: 'rotate(12 50 50)',
  /** Needs the even-odd fill rule, which cuts out the bubble and fills its lines. */
  bellPath: [
    // Body
    'M45 17.5V15a5 5 0 0 1 10 0v2.5C67.5 19.7 75 30 75 43c0 11 1.5 17 6.5 23.5',
    'C84 69.9 82.3 74 78 74H22c-4.3 0-6-4.1-3.5-7.5C23.5 60 25 54 25 43c0-13 7.5-23.3 20-25.5Z',
    // Clapper
    'M43 78.5h21a10.7 10.7 0 0 1-21 0Z',
    // Speech bubble
    'M42 35h16a7 7 0 0 1 7 7v9a7 7 0 0 1-7 7H48l-6.3 6c-1 .9-2.2.4-2.2-.9v-5.6A7 7 0 0 1 35 51v-9',
    'a7 7 0 0 1 7-7Z',
    // Lines of text
    'M43 41h14a1.9 1.9 0 0 1 0 3.8H43a1.9 1.9 0 0 1 0-3.8Z',
    'M43 48.2h8a1.9 1.9 0 0 1 0 3.8h-8a1.9 1.9 0 0 1 0-3.8Z',
  ].join(''),
  soundWavePath: 'M14.5 42a36 36 0 0 1 11-24.5M85.5 42a36 36 0 0 0-11-24.5',
  soundWaveWidth: 5.5,
};
