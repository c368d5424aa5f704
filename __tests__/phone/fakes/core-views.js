// <Image> and <Text>, with the events that their native views send.
import PropTypes from 'prop-types';
import {createElement, useEffect, useRef} from 'react';

import {toPath} from './disk';
import {decodable} from './image-bytes';
import {isIos, phone} from './phone';

/** Calls the latest `send` after mount and whenever `key` changes. */
function useNativeEvent(key, send) {
  const latest = useRef();
  latest.current = send;
  useEffect(() => {
    let isCurrent = true;
    Promise.resolve().then(() => isCurrent && latest.current());
    return () => {
      isCurrent = false;
    };
  }, [key]);
}

export function Image(props) {
  const {source, onLoad, onError} = props;
  useNativeEvent(source?.uri, () => {
    if (phone.stallsImages || !source?.uri) return;
    const file = phone.files.get(toPath(source.uri));
    const header = file && decodable(file);
    if (header) onLoad?.({nativeEvent: {source: {...source, ...header}}});
    else onError?.({nativeEvent: {error: 'Could not load the image'}});
  });
  return createElement('Image', props);
}

Image.propTypes = {
  source: PropTypes.any,
  onLoad: PropTypes.func,
  onError: PropTypes.func,
};

/** Every character is this share of the font size wide. */
export const ADVANCE = 0.5;

function layOut(text, {width = Infinity, fontSize = 14, lineHeight = 17}) {
  const columns = Math.max(1, Math.floor(width / (fontSize * ADVANCE)));
  const fitting = Math.min(columns, text.length + 1);
  const line = new RegExp(
    `.{0,${fitting}}\\n|.{1,${fitting}}$|.{1,${fitting}} |.{1,${fitting}}`,
    'g',
  );
  const texts = text.match(line) ?? [];
  // Only Android reports an empty last line.
  if (!isIos() && /(^|\n)$/.test(text)) texts.push('');
  return texts.map((one, index) => ({
    text: one,
    x: 0,
    y: index * lineHeight,
    width: one.replace(/[\n\u200b]/g, '').length * fontSize * ADVANCE,
    height: lineHeight,
    ascender: lineHeight * 0.75,
  }));
}

function MeasuredText(props) {
  const {children, style, onTextLayout} = props;
  const flat = Object.assign({}, ...[style].flat(Infinity));
  const lines = layOut([children].flat().join(''), flat);
  useNativeEvent(JSON.stringify(lines), () =>
    onTextLayout({nativeEvent: {lines}}),
  );
  return createElement('Text', props);
}

MeasuredText.propTypes = {
  children: PropTypes.node,
  style: PropTypes.any,
  onTextLayout: PropTypes.func.isRequired,
};

const PlainText = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/Text',
).default;

export function Text(props) {
  const {onTextLayout} = props;
  return createElement(onTextLayout ? MeasuredText : PlainText, props);
}

Text.propTypes = {onTextLayout: PropTypes.func};
