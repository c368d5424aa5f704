import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';

import Segmented from '../../controls/segmented';
import Label from './label';

const styles = StyleSheet.create({choice: {gap: 8}});

/** A segmented control under a visible label. */
export default function Choice({label, note, ...rest}) {
  return (
    <View style={styles.choice}>
      <Label kind="strong">{label}</Label>
      <Segmented label={label} {...rest} />
      {note && <Label kind="note">{note}</Label>}
    </View>
  );
}

Choice.propTypes = {label: PropTypes.string.isRequired, note: PropTypes.string};
