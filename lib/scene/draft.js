import PropTypes from 'prop-types';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {placed} from '../canvas/geometry';
import {platformStyles} from '../device/system';
import {Patch, Pieces} from './vectors';

/** The mark under the finger. Opacity is the layer's, for one even tone. */
export default function Draft({live, under, stale, typing, area, view}) {
  const draft = useStore(live, (state) =>
    Boolean(state.draft?.under) === under ? state.draft : null,
  );
  // Erased items stay veiled until the picture beneath has dropped them.
  const shown =
    draft &&
    (!draft.erased || stale.has(draft.erased)) &&
    !(typing && draft.typed);
  if (under && !shown) return null;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[
        placed(area),
        platformStyles.ownLayer,
        {opacity: shown ? draft.opacity : 1},
      ]}
    >
      {shown && <Pieces pieces={draft.pieces} area={area} view={view} />}
      {shown && draft.tail?.length > 0 && (
        <Patch marks={draft.tail} box={draft.tailBox} area={area} view={view} />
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
