import { AppRegistry } from 'react-native';

import { App } from './App';
import { name } from './app.json';
import { registerPlaybackService } from './src/utils/platform/trackPlayer';

AppRegistry.registerComponent(name, () => App);
registerPlaybackService();
