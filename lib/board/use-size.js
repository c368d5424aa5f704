import {useState} from 'react';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** A view's size, once it has one, and the `onLayout` that measures it. */
export default function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    if (width && height) setSize({width, height, insets: NO_INSETS});
  };
  return [size, onLayout];
}
