import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {useTheme} from '../controls/theme';

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderRadius: 11,
  },
  text: {flex: 1, fontSize: 12, lineHeight: 16, fontWeight: '500'},
});

export default function SizeWarning({onHeight}) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <View
      role="alert"
      onLayout={({nativeEvent: {layout}}) => onHeight(layout.height)}
      style={[styles.footer, {backgroundColor: theme.raised}]}
    >
      <TriangleAlert size={18} color={theme.warning} />
      <Text style={[styles.text, {color: theme.warning}]}>
        {t('toolkit.large')}
      </Text>
    </View>
  );
}

SizeWarning.propTypes = {onHeight: PropTypes.func.isRequired};
