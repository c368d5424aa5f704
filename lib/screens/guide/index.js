import {useTranslation} from 'react-i18next';

import Page from '../parts/page';
import GuideContent from './content';

export default function GuideScreen() {
  const {t} = useTranslation();
  return (
    <Page stacked title={t('screens.guide.title')}>
      <GuideContent />
    </Page>
  );
}
