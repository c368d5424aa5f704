// Plain data, so that contrast can be checked without a renderer.
export const THEMES = {
  light: {
    dark: false,
    ground: '#f2f4f5',
    card: '#ffffff',
    raised: '#e8ebed',
    line: '#d3d8dc',
    text: '#14181b',
    muted: '#535d65',
    primary: '#22282d',
    onPrimary: '#ffffff',
    danger: '#b42318',
    warning: '#8a4b00',
  },
  dark: {
    dark: true,
    ground: '#111416',
    card: '#1d2226',
    raised: '#2c3338',
    line: '#3d464d',
    text: '#f2f4f5',
    muted: '#aab3ba',
    primary: '#e8ebed',
    onPrimary: '#14181b',
    danger: '#ff9a8f',
    warning: '#ffc766',
  },
};
