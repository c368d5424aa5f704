import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';

import {useTheme} from './theme';

const styles = StyleSheet.create({
  card: {
    borderRadius: 14,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 4px 14px rgba(10, 16, 20, 0.16)',
  },
});

export default function Card({style, children, ...viewProps}) {
  const theme = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {backgroundColor: theme.card, borderColor: theme.line},
        style,
      ]}
    >
      {children}
    </View>
  );
}

Card.propTypes = {style: PropTypes.any, children: PropTypes.node};
