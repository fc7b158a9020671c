import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { registerRemoteControls } from './src/utils/platform/audio';

AppRegistry.registerComponent(name, () => App);
registerRemoteControls();
