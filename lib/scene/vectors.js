import PropTypes from 'prop-types';
import {memo} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {
  intersection,
  invert,
  mapRect,
  placed,
  snapOut,
} from '../canvas/geometry';
import {markElements} from '../device/marks';
import {platformStyles} from '../device/system';
import {marksOf} from '../tools';

// A patch moves in steps this large, so that most moves leave it in place.
const PATCH_STEP = 48;

/** An <Svg> over `rect` of the screen, whose children are in sheet units. */
export function SheetSvg({rect, view, children}) {
  const {x, y, width, height} = mapRect(invert(view), rect);
  return (
    <View style={placed(rect)}>
      <Svg
        width={rect.width}
        height={rect.height}
        viewBox={`${x} ${y} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

SheetSvg.propTypes = {
  rect: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
  children: PropTypes.node,
};

/** An <Svg> little larger than the box that `boxOf` reads from a store. */
export function Patch({source, boxOf, area, view, children}) {
  const rect = useStore(
    source,
    useShallow((state) => {
      const box = boxOf(state);
      return box && intersection(snapOut(mapRect(view, box), PATCH_STEP), area);
    }),
  );
  if (!rect?.width || !rect.height) return null;
  return (
    <SheetSvg rect={rect} view={view}>
      {children}
    </SheetSvg>
  );
}

Patch.propTypes = {
  source: PropTypes.object.isRequired,
  boxOf: PropTypes.func.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
  children: PropTypes.node,
};

const Piece = memo(({marks}) => markElements(marks));
const Item = memo(({item}) => markElements(marksOf(item)));

Piece.propTypes = {marks: PropTypes.array.isRequired};
Item.propTypes = {item: PropTypes.object.isRequired};

function PieceList({pieces, area, view}) {
  if (!pieces.length) return null;
  return (
    <SheetSvg rect={area} view={view}>
      {pieces.map((marks, index) => (
        <Piece key={index} marks={marks} />
      ))}
    </SheetSvg>
  );
}

PieceList.propTypes = {
  pieces: PropTypes.array.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

export const Pieces = memo(PieceList);

function ItemList({items, area, view}) {
  if (!items.length) return null;
  return (
    <View style={[placed(area), platformStyles.ownLayer]}>
      <SheetSvg rect={area} view={view}>
        {items.map((item) => (
          <Item key={item.id} item={item} />
        ))}
      </SheetSvg>
    </View>
  );
}

ItemList.propTypes = {
  items: PropTypes.array.isRequired,
  area: PropTypes.object.isRequired,
  view: PropTypes.object.isRequired,
};

export const Items = memo(
  ItemList,
  (a, b) =>
    a.view === b.view &&
    a.area === b.area &&
    a.items.length === b.items.length &&
    a.items.every((item, index) => item === b.items[index]),
);
