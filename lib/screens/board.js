import {useNavigation} from '@react-navigation/native';

import Board from '../board';
import {useSelectedId} from '../state/selectors';
import GuideContent from './guide/content';

export default function BoardScreen() {
  const navigation = useNavigation();
  const displayId = useSelectedId();
  return (
    <Board
      key={displayId}
      displayId={displayId}
      onBackdrop={() => navigation.navigate('Backdrop')}
      guide={<GuideContent />}
    />
  );
}
