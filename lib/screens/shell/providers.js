import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {useTheme} from '../../controls/theme';
import {PainterStage} from '../../device/painter';
import {PointerRoot} from '../../device/pointer-area';
import {declareLanguage, deviceLanguages} from '../../device/system';
import {useSettings} from '../../state/selectors';
import i18n, {setLanguage} from '../../strings';

const styles = StyleSheet.create({fill: {flex: 1}});

export default function Providers({paints = false, children}) {
  const {ground} = useTheme();
  const {language} = useSettings();

  // Each browser window has strings of its own, so each follows the setting.
  useEffect(() => {
    declareLanguage(setLanguage(language, deviceLanguages()));
  }, [language]);

  return (
    <PointerRoot style={styles.fill}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          {paints && <PainterStage />}
          {/* Opaque, to hide the stage. */}
          <View style={[styles.fill, {backgroundColor: ground}]}>
            {children}
          </View>
        </I18nextProvider>
      </SafeAreaProvider>
    </PointerRoot>
  );
}

Providers.propTypes = {paints: PropTypes.bool, children: PropTypes.node};
