import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useSettings} from '../../state/selectors';
import {TOOLS} from '../../tools';
import KeyCap from '../parts/key-cap';
import Label from '../parts/label';

const styles = StyleSheet.create({
  guide: {gap: 24},
  topic: {gap: 8},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  name: {flex: 1, minWidth: 80},
});

const TOPICS = ['start', 'modes', 'tools', 'present', 'keep'];

/** Does not scroll: the Guide screen and the toolkit's modal each do that. */
export default function GuideContent() {
  const {t} = useTranslation();
  const {shortcuts} = useSettings();

  const tables = {
    shortcuts: [
      ...Object.entries(shortcuts).map(([name, combo]) => [
        t(`screens.shortcuts.${name}`),
        combo,
      ]),
      [t('screens.guide.colorKeys'), '1–6'],
      [t('screens.guide.slideKeys'), '← →'],
      [t('screens.guide.escape'), 'Esc'],
    ],
    toolKeys: Object.values(TOOLS)
      .filter(({key}) => key)
      .map(({id, key}) => [t(`toolkit.tools.${id}`), key.toUpperCase()]),
  };

  return (
    <View style={styles.guide}>
      {TOPICS.map((topic) => (
        <View key={topic} style={styles.topic}>
          <Label kind="heading">{t(`screens.guide.${topic}.title`)}</Label>
          <Label>{t(`screens.guide.${topic}.text`)}</Label>
        </View>
      ))}
      {Object.entries(tables).map(([table, rows]) => (
        <View key={table} style={styles.topic}>
          <Label kind="heading">{t(`screens.guide.${table}`)}</Label>
          {rows.map(([name, combo]) => (
            <View key={name} accessible style={styles.row}>
              <Label style={styles.name}>{name}</Label>
              <KeyCap combo={combo} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
