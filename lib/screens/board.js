import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Board from '../board';
import {useSelectedId} from '../state/selectors';
import GuideContent from './guide/content';

const styles = StyleSheet.create({fill: {flex: 1}});

export default function BoardScreen() {
  const navigation = useNavigation();
  const displayId = useSelectedId();
  return (
    <View role="main" style={styles.fill}>
      <Board
        key={displayId}
        displayId={displayId}
        onBackdrop={() => navigation.navigate('Backdrop')}
        guide={<GuideContent />}
      />
    </View>
  );
}
