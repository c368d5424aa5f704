import Maximize from 'lucide-react-native/icons/maximize-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {updateToolkit} from '../actions/toolkit';
import Badge from '../controls/badge';
import ColorChip from '../controls/color-chip';
import IconButton from '../controls/icon-button';
import {useTheme} from '../controls/theme';
import {styleOf, useToolkit} from '../state/selectors';
import {toolById} from '../tools';
import UndoButton from './undo-button';

/** The folded toolkit's buttons; tool and colour unfold it to choose others. */
function FoldedHeader({displayId, large}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const toolkit = useToolkit(displayId);
  const tool = toolById(toolkit.tool);
  const {color} = styleOf(toolkit);
  const unfold = () => updateToolkit(displayId, {folded: false});
  return (
    <>
      <IconButton
        selected
        icon={tool.icon}
        label={t(`toolkit.tools.${tool.id}`)}
        tint={color}
        onPress={unfold}
      />
      <ColorChip selected color={color} onPress={unfold} />
      <UndoButton displayId={displayId} />
      <View>
        <IconButton
          icon={Maximize}
          label={t('toolkit.unfold')}
          onPress={unfold}
        />
        {large && (
          <Badge
            accessible
            role="img"
            aria-label={t('toolkit.large')}
            icon={TriangleAlert}
            color={theme.warning}
          />
        )}
      </View>
    </>
  );
}

FoldedHeader.propTypes = {
  displayId: PropTypes.string.isRequired,
  large: PropTypes.bool.isRequired,
};

export default memo(FoldedHeader);
