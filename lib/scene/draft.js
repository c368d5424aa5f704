import PropTypes from 'prop-types';
import {useMemo} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {placed} from '../canvas/geometry';
import {LivePiece, LivePieces} from '../device/live';
import {platformStyles} from '../device/system';

function selectorsFor(id) {
  const find = ({draft, lifted}) =>
    [draft, lifted].find((one) => one?.id === id);
  return {
    opacity: (state) => find(state)?.opacity,
    pieces: (state) => find(state)?.pieces,
    tail: (state) => find(state)?.tail,
  };
}

/** Opacity is the layer's, for one even tone. */
function Draft({id, live, area, view}) {
  const select = useMemo(() => selectorsFor(id), [id]);
  const opacity = useStore(live, select.opacity);
  const where = {source: live, area, view};
  return (
    <View
      needsOffscreenAlphaCompositing
      style={[placed(area), platformStyles.ownLayer, {opacity}]}
    >
      <LivePieces select={select.pieces} opaque={opacity === 1} {...where} />
      <LivePiece select={select.tail} {...where} />
    </View>
  );
}

Draft.propTypes = {
  id: PropTypes.string.isRequired,
  live: PropTypes.object.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

/** One layer's mark under the finger, over any draft that stands in for an item. */
export default function Drafts({under, standIn, typing, ...where}) {
  const id = useStore(
    where.live,
    ({draft}) =>
      draft &&
      Boolean(draft.under) === under &&
      !(typing && draft.typed) &&
      draft.id,
  );
  return [standIn?.under === under && standIn.id, id]
    .filter(Boolean)
    .map((key) => <Draft key={key} id={key} {...where} />);
}

Drafts.propTypes = {
  under: PropTypes.bool.isRequired,
  standIn: PropTypes.object,
  typing: PropTypes.bool,
};
