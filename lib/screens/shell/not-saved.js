import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../controls/theme';
import Label from '../parts/label';

const ABOVE_BARS = 72;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});

export default function NotSaved() {
  const {t} = useTranslation();
  const {card, danger} = useTheme();
  const {left, bottom} = useSafeAreaInsets();
  return (
    <View
      role="alert"
      style={[
        styles.badge,
        {
          left: left + 12,
          bottom: bottom + ABOVE_BARS,
          backgroundColor: card,
          borderColor: danger,
        },
      ]}
    >
      <TriangleAlert aria-hidden size={18} color={danger} />
      <Label kind="strong">{t('screens.notSaved')}</Label>
    </View>
  );
}
