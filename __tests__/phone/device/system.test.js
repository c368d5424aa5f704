import {render, renderHook, screen} from '@testing-library/react-native';
import Svg, {Text} from 'react-native-svg';

import {
  deviceLanguages,
  svgLine,
  useKeyboardInset,
  useStayAwake,
  watchBack,
  watchLeaving,
} from '../../../lib/device/system';
import {isIos, phone} from '../fakes/phone';
import {pressBack, setAppState, setKeyboard} from '../fakes/user';

test('languages come as tags', () => {
  phone.languages = ['nb-NO', 'en-GB'];
  expect(deviceLanguages()[0]).toBe('nb-NO');
});

test('leaving is reported until the watch stops', () => {
  const listener = jest.fn();
  const stop = watchLeaving(listener);
  ['background', 'active'].forEach(setAppState);
  stop();
  setAppState('background');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the inset follows the keyboard', () => {
  const {result} = renderHook(useKeyboardInset);
  setKeyboard(300);
  expect(result.current).toBe(300);
  setKeyboard(0);
  expect(result.current).toBe(0);
});

test('the screen stays on while anything wants it to', () => {
  const first = renderHook(useStayAwake, {initialProps: true});
  const second = renderHook(useStayAwake, {initialProps: true});
  first.unmount();
  expect(phone.isKeptAwake).toBe(true);
  second.rerender(false);
  expect(phone.isKeptAwake).toBe(false);
});

test.each([
  [undefined, !isIos()],
  ['middle', false],
])('a line anchored at %s is shaped as a paragraph: %s', (anchor, isShaped) => {
  render(
    <Svg>
      <Text>{svgLine({text: 'سلام', anchor})}</Text>
    </Svg>,
  );
  const {content, inlineSize} = screen.UNSAFE_getByType('RNSVGTSpan').props;
  expect(content).toContain('سلام');
  expect(inlineSize > 0).toBe(isShaped);
});

if (!isIos()) {
  test('Back goes to the newest listener that uses it', () => {
    const heard = [];
    const listen = (name, isUsed) =>
      watchBack(() => {
        heard.push(name);
        return isUsed;
      });
    const stops = [
      listen('tabs', true),
      listen('canvas', true),
      listen('editor', false),
    ];
    pressBack();
    stops.forEach((stop) => stop());
    expect(heard).toEqual(['editor', 'canvas']);
  });
}
