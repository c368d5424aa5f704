import {StyleSheet} from 'react-native';

import {TARGET} from '../controls/theme';

const COLUMNS = 7;
export const BORDER = 1;
export const PADDING = 3;

const span = (cells) => cells * TARGET + 2 * (PADDING + BORDER);

// Known beforehand, so that the toolkit opens in its place on the first frame.
export const OPEN_SIZE = {width: span(COLUMNS), height: span(6)};
export const FOLDED_SIZE = {width: span(6), height: span(1)};

export const grid = StyleSheet.create({
  row: {height: TARGET, flexDirection: 'row', alignItems: 'center'},
  cell: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  share: {flex: 1},
});
