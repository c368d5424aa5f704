import PropTypes from 'prop-types';
import {StyleSheet, Text} from 'react-native';

import {useTheme} from '../../controls/theme';

const styles = StyleSheet.create({
  title: {fontSize: 28, lineHeight: 36, fontWeight: '800'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 23},
  note: {fontSize: 14, lineHeight: 20},
  problem: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
});

const ROLES = {
  title: {role: 'heading', 'aria-level': 1},
  heading: {role: 'heading', 'aria-level': 2},
  problem: {role: 'alert'},
};

const COLORS = {note: 'muted', problem: 'danger'};

export default function Label({kind = 'body', style, ...rest}) {
  const color = useTheme()[COLORS[kind] ?? 'text'];
  return (
    <Text {...ROLES[kind]} style={[styles[kind], {color}, style]} {...rest} />
  );
}

Label.propTypes = {
  kind: PropTypes.oneOf(Object.keys(styles)),
  style: PropTypes.any,
};
