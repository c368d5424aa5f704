// Paths written straight to the page, as react-native-svg would write them.
import {paintOf, pathData} from '../marks';

const attributeOf = (prop) => prop.replace(/[A-Z]/, '-$&').toLowerCase();

/** Adds a path to `group`. Gives a function that makes it show a mark, or none. */
export function addPath(group) {
  const path = document.createElementNS(group.namespaceURI, 'path');
  group.append(path);
  let [shown, had] = [null, {}];
  return (mark) => {
    if (mark === shown) return;
    const props = mark ? {...paintOf(mark), d: pathData(mark.trace)} : {};
    for (const name of Object.keys({...had, ...props})) {
      if (!(name in props)) path.removeAttribute(attributeOf(name));
      else if (props[name] !== had[name]) {
        path.setAttribute(attributeOf(name), props[name]);
      }
    }
    [shown, had] = [mark, props];
  };
}
