import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useTranslation} from 'react-i18next';

import {changeSettings} from '../../actions/settings';
import Button from '../../controls/button';
import {useSettings} from '../../state/selectors';
import Choice from '../parts/choice';
import Label from '../parts/label';
import {optionsOf} from '../parts/options';
import Page from '../parts/page';
import Section from '../parts/section';
import CanvasSection from './canvas-section';
import ShortcutsSection from './shortcuts-section';

export default function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exportSize, language} = useSettings();
  return (
    <Page title={t('screens.settings.title')}>
      <CanvasSection />
      <Section title={t('screens.settings.general')}>
        <Choice
          label={t('screens.settings.exportSize')}
          note={t(`screens.exportSizeNotes.${exportSize}`)}
          options={optionsOf(t, 'exportSizes', ['display', 'image'])}
          value={exportSize}
          onChange={(value) => changeSettings({exportSize: value}, null)}
        />
        <Choice
          label={t('screens.settings.language')}
          options={optionsOf(t, 'languages', ['device', 'en', 'nb'])}
          value={language}
          onChange={(value) => changeSettings({language: value}, null)}
        />
        <Button
          icon={BookOpen}
          label={t('screens.guide.title')}
          onPress={() => navigation.navigate('Guide')}
        />
      </Section>
      <ShortcutsSection />
      <Label kind="note">{t('screens.settings.privacy')}</Label>
    </Page>
  );
}
