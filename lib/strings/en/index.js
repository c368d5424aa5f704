import board from './board';
import colors from './colors';
import messages from './messages';
import screens from './screens';
import toolkit from './toolkit';

export default {board, colors, messages, screens, toolkit};
