import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';

import {useTheme} from './theme';

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

/** A small glyph in the top right corner of its parent. */
export default function Badge({icon: Icon, color, ...viewProps}) {
  const theme = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.badge,
        {backgroundColor: color ?? theme.text, borderColor: theme.card},
      ]}
    >
      <Icon size={10} strokeWidth={3.5} color={theme.card} />
    </View>
  );
}

Badge.propTypes = {
  icon: PropTypes.elementType.isRequired,
  color: PropTypes.string,
};
