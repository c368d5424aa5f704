import {Platform} from 'react-native';

// Android finds a font by its file name and iOS by its PostScript name, so the
// files in assets/fonts are named to make the two agree.
export const fontFamilies = {
  system: Platform.OS === 'ios' ? 'System' : 'sans-serif',
  serif: 'Lora-Regular',
  mono: 'JetBrainsMono-Regular',
  rounded: 'Nunito-SemiBold',
};

// The native projects link the fonts, so they are there from launch.
export const loadFont = async () => {};
