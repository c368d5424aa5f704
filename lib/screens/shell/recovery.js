import PropTypes from 'prop-types';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import Button from '../../controls/button';
import Notice from '../parts/notice';

function Crashed({resetErrorBoundary}) {
  const {t} = useTranslation();
  return (
    <Notice title={t('screens.crashed.title')} text={t('screens.crashed.text')}>
      <Button
        kind="primary"
        label={t('screens.crashed.action')}
        onPress={() => resetErrorBoundary()}
      />
    </Notice>
  );
}

Crashed.propTypes = {resetErrorBoundary: PropTypes.func.isRequired};

export default function Recovery({onReset, children}) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onReset}>
      {children}
    </ErrorBoundary>
  );
}

Recovery.propTypes = {onReset: PropTypes.func, children: PropTypes.node};
