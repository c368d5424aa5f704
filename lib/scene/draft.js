import PropTypes from 'prop-types';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {placed} from '../canvas/geometry';
import {markElements} from '../device/marks';
import {platformStyles} from '../device/system';
import {Patch, Pieces} from './vectors';

const tailBoxOf = ({draft}) => (draft?.tail?.length ? draft.tailBox : null);

function Tail({live}) {
  return markElements(useStore(live, ({draft}) => draft?.tail) ?? []);
}

/** The mark under the finger. Opacity is the layer's, for one even tone. */
export default function Draft({live, under, stale, typing, area, view}) {
  const {pieces, opacity = 1} = useStore(
    live,
    useShallow(({draft}) => {
      // Erased items stay veiled until the picture beneath has dropped them.
      const shown =
        draft &&
        Boolean(draft.under) === under &&
        (!draft.erased || stale.has(draft.erased)) &&
        !(typing && draft.typed);
      return shown ? {pieces: draft.pieces, opacity: draft.opacity} : {};
    }),
  );
  if (under && !pieces) return null;
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[placed(area), platformStyles.ownLayer, {opacity}]}
    >
      {pieces && <Pieces pieces={pieces} area={area} view={view} />}
      {pieces && (
        <Patch source={live} boxOf={tailBoxOf} area={area} view={view}>
          <Tail live={live} />
        </Patch>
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
