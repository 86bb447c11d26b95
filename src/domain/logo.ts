/** The logo as the attributes of an SVG with one even-odd path. Screens and the PDF both draw it. */
export const LOGO = {
  viewBox: '0 0 64 64',
  transform: 'rotate(40 32 32)',
  path: 'M32 0c6.2 0 10.5 7 10.5 14 0 5-2.4 8.6-5.8 10.8-1.8 1.2-2.7 2.8-2.6 5.2l2.2 29.5a4.3 4.3 0 1 1-8.6 0L29.9 30c.1-2.4-.8-4-2.6-5.2-3.4-2.2-5.8-5.8-5.8-10.8C21.5 7 25.8 0 32 0zM32 57.2a1.7 1.7 0 1 0 0 3.4 1.7 1.7 0 0 0 0-3.4zM30.5 4.6c-3.3 1.2-5.4 5.4-5.4 9.4 0 2.4.8 4.6 2.3 6.2-.6-5 .2-11 3.1-15.6z',
};
