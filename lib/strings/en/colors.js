export default {
  red: 'Red',
  orange: 'Orange',
  yellow: 'Yellow',
  green: 'Green',
  teal: 'Teal',
  blue: 'Blue',
  black: 'Black',
  grey: 'Grey',
  white: 'White',
  brown: 'Brown',
  pink: 'Pink',
  purple: 'Purple',
};
