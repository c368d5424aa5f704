export default {
  red: 'Rød',
  orange: 'Oransje',
  yellow: 'Gul',
  green: 'Grønn',
  teal: 'Turkis',
  blue: 'Blå',
  black: 'Svart',
  grey: 'Grå',
  white: 'Hvit',
  brown: 'Brun',
  pink: 'Rosa',
  purple: 'Lilla',
};
