import PropTypes from 'prop-types';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {placed} from '../canvas/geometry';
import {LiveMarks} from '../device/live-marks';
import {platformStyles} from '../device/system';
import {Pieces} from './vectors';

const tailOf = ({draft}) => draft?.tail;

/** The mark under the finger. Opacity is the layer's, for one even tone. */
export default function Draft({live, under, stale, typing, area, view}) {
  // Erased items stay veiled until the picture beneath has dropped them.
  const isShown = (draft) =>
    draft &&
    Boolean(draft.under) === under &&
    (!draft.erased || stale.has(draft.erased)) &&
    !(typing && draft.typed);
  const pieces = useStore(live, ({draft}) => isShown(draft) && draft.pieces);
  const opacity = useStore(live, ({draft}) =>
    isShown(draft) ? draft.opacity : 1,
  );
  if (under && !pieces) return null;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[placed(area), platformStyles.ownLayer, {opacity}]}
    >
      {pieces && <Pieces pieces={pieces} area={area} view={view} />}
      {pieces && (
        <LiveMarks source={live} select={tailOf} area={area} view={view} />
      )}
    </View>
  );
}

Draft.propTypes = {
  live: PropTypes.object.isRequired,
  under: PropTypes.bool.isRequired,
  stale: PropTypes.object.isRequired,
  typing: PropTypes.bool,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};
