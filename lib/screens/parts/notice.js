import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';

import Label from './label';
import Title from './title';

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 24,
  },
  text: {maxWidth: 360, textAlign: 'center'},
});

/** A message that takes the place of the whole app. */
export default function Notice({title, text, children}) {
  return (
    <View role="main" style={styles.notice}>
      <Title>{title}</Title>
      <Label style={styles.text}>{text}</Label>
      {children}
    </View>
  );
}

Notice.propTypes = {
  title: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  children: PropTypes.node,
};
