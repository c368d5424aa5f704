import PropTypes from 'prop-types';
import {useState} from 'react';
import {useStore} from 'zustand';

import {LiveVeil} from '../device/live';

const OPACITY = 0.75;

const piecesOf = ({veil}) => veil?.pieces;

/** Covers what the eraser has hit, until no picture shows it as `stale` ink. */
export default function Veil({live, stale, area, view}) {
  const isDown = useStore(live, ({veil}) => Boolean(veil));
  const erased = useStore(live, ({veil}) => veil?.erased);
  // Each viewer's picture catches up in its own time, and only once.
  const [dropped, setDropped] = useState(null);
  const isOver = Boolean(erased) && erased === dropped;
  if (erased && !isOver && !erased.some((item) => stale.has(item))) {
    setDropped(erased);
  }
  if (!isDown || isOver) return null;
  return (
    <LiveVeil
      source={live}
      select={piecesOf}
      opacity={OPACITY}
      {...{area, view}}
    />
  );
}

Veil.propTypes = {
  live: PropTypes.object.isRequired,
  stale: PropTypes.object.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};
