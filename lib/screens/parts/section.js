import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';

import Card from '../../controls/card';
import Label from './label';

const styles = StyleSheet.create({
  section: {gap: 10},
  card: {padding: 16, gap: 16},
});

export default function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Label kind="heading">{title}</Label>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

Section.propTypes = {
  title: PropTypes.string.isRequired,
  children: PropTypes.node,
};
