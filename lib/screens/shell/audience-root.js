import PropTypes from 'prop-types';

import Audience from '../../board/audience';
import Providers from './providers';
import Recovery from './recovery';

export default function AudienceRoot({displayKey, children}) {
  return (
    <Providers>
      <Recovery>
        <Audience displayKey={displayKey} />
      </Recovery>
      {children}
    </Providers>
  );
}

AudienceRoot.propTypes = {
  displayKey: PropTypes.string.isRequired,
  children: PropTypes.node,
};
