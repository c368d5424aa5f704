import {AppRegistry} from 'react-native';

import App from './App';
import {audienceName, name} from './app.json';
import AudienceRoot from './lib/screens/shell/audience-root';

AppRegistry.registerComponent(name, () => App);
AppRegistry.registerComponent(audienceName, () => AudienceRoot);
