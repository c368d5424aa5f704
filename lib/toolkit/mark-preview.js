import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import tinycolor from 'tinycolor2';

import {useTheme} from '../controls/theme';
import {grid} from './layout';

const WIDEST = 32;
const FAINT = 1.8;

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** A dab of the current ink, at its true size as far as that fits. */
export default function MarkPreview({color, size, opacity}) {
  const theme = useTheme();
  const side = Math.min(size, WIDEST);
  // Ink too close to the tile's own shade gets another ground.
  const lost = tinycolor.readability(color, theme.raised) < FAINT;
  return (
    <View aria-hidden style={grid.cell}>
      <View
        style={[
          styles.tile,
          {backgroundColor: lost ? theme.muted : theme.raised},
        ]}
      >
        <View
          style={{
            width: side,
            height: side,
            borderRadius: side / 2,
            backgroundColor: color,
            opacity,
          }}
        />
      </View>
    </View>
  );
}

MarkPreview.propTypes = {
  color: PropTypes.string.isRequired,
  size: PropTypes.number.isRequired,
  opacity: PropTypes.number.isRequired,
};
