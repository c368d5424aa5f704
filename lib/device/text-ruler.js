import PropTypes from 'prop-types';
import {StyleSheet, Text, View} from 'react-native';

import {UNSEEN} from './phone/unseen';
import {platformStyles} from './system';

const styles = StyleSheet.create({
  hidden: {position: 'absolute', left: 0, top: 0, opacity: 0},
});

// Gives an empty last line a height, as it has in a field.
const END = '\u200b';

const lineOf = ({text, x, y, width, ascender}) => ({
  text: text.replace(/(\r?\n|\u200b)$/, ''),
  x,
  y: y + ascender,
  width,
});

export function TextRuler({text, style, onMeasure}) {
  const report = ({nativeEvent: {lines}}) =>
    onMeasure({
      text,
      height: Math.max(0, ...lines.map((line) => line.y + line.height)),
      lines: lines.map(lineOf),
    });
  return (
    <View {...UNSEEN} style={styles.hidden}>
      <Text
        // A late event then cannot pair one text with another's lines.
        key={JSON.stringify([text, style])}
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[platformStyles.plainText, style]}
        onTextLayout={report}
      >
        {text + END}
      </Text>
    </View>
  );
}

TextRuler.propTypes = {
  text: PropTypes.string.isRequired,
  style: PropTypes.any.isRequired,
  onMeasure: PropTypes.func.isRequired,
};
