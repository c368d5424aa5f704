import {render, screen} from '@testing-library/react-native';

import {fontFamilies} from '../../../lib/device/fonts';
import {TextRuler} from '../../../lib/device/text-ruler';
import {wait} from '../fakes/user';

jest.useFakeTimers();

const style = {
  width: 100,
  fontFamily: fontFamilies.mono,
  fontSize: 20,
  lineHeight: 24,
};

async function measure(text) {
  const onMeasure = jest.fn();
  render(<TextRuler text={text} style={style} onMeasure={onMeasure} />);
  await wait();
  return onMeasure.mock.lastCall[0];
}

test('lines come with their baselines and without newlines', async () => {
  expect(await measure('Step 1\nand then more')).toEqual({
    text: 'Step 1\nand then more',
    height: 72,
    lines: [
      {text: 'Step 1', x: 0, y: 18, width: 60},
      {text: 'and then ', x: 0, y: 42, width: 90},
      {text: 'more', x: 0, y: 66, width: 40},
    ],
  });
  expect(screen.queryByText(/Step/)).toBeNull();
});

test.each([
  ['', 24],
  ['a\n', 48],
])('the empty last line of %j has a height', async (text, height) => {
  const measured = await measure(text);
  expect(measured.height).toBe(height);
  expect(measured.lines.at(-1).text).toBe('');
});
