import PropTypes from 'prop-types';
import {memo} from 'react';
import {View} from 'react-native';

import {placed} from '../canvas/geometry';
import {SheetSvg, markElements} from '../device/marks';
import {platformStyles} from '../device/system';
import {marksOf} from '../tools';

const Item = memo(({item}) => markElements(marksOf(item)));

Item.propTypes = {item: PropTypes.object.isRequired};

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
