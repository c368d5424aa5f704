import {useColorScheme} from 'react-native';

import {THEMES} from './themes';

export {THEMES};

/** The side of the smallest thing a thumb is asked to hit. */
export const TARGET = 44;

export const useTheme = () =>
  useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
