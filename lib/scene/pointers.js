// Fading ink and spotlight: never items, never exported.
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {placed} from '../canvas/geometry';
import {squareAround} from '../canvas/outlines';
import {Follower, LivePieces} from '../device/live';
import {platformStyles} from '../device/system';

const LINGER_MS = 2000;
const FADE_MS = 400;

const propTypes = {
  live: PropTypes.object.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

const piecesOf = ({fading}) => fading?.pieces;

export function FadingInk({live, area, view}) {
  const fading = useStore(live, (state) => state.fading);
  const liftedAt = fading?.liftedAt ?? null;
  const [opacity, setOpacity] = useState(1);
  useEffect(() => {
    setOpacity(1);
    if (liftedAt === null) return undefined;
    let [elapsed, timer] = [0, null];
    const fade = () => {
      elapsed += 25;
      setOpacity(1 - elapsed / FADE_MS);
      if (elapsed < FADE_MS) timer = setTimeout(fade, 25);
      else live.setState({fading: null});
    };
    timer = setTimeout(fade, LINGER_MS);
    return () => clearTimeout(timer);
  }, [live, liftedAt]);
  if (!fading) return null;
  return (
    <View style={[placed(area), platformStyles.ownLayer, {opacity}]}>
      <LivePieces source={live} select={piecesOf} area={area} view={view} />
    </View>
  );
}

FadingInk.propTypes = propTypes;

const centerOf = ({spotlight}) => spotlight?.center;

export function Spotlight({live, area, view}) {
  const hole = useStore(live, ({spotlight}) => spotlight?.radius);
  const opacity = useStore(live, ({spotlight}) => spotlight?.opacity);
  if (!hole) return null;
  // A ring so thick that its border covers the screen: plain views, no raster.
  const shade = Math.ceil(Math.hypot(area.width, area.height));
  const radius = hole * view.scale + shade;
  const ring = {
    ...placed(squareAround({x: 0, y: 0}, radius)),
    borderRadius: radius,
    borderWidth: shade,
    borderColor: `rgba(0, 0, 0, ${opacity})`,
  };
  return <Follower source={live} select={centerOf} view={view} style={ring} />;
}

Spotlight.propTypes = propTypes;
