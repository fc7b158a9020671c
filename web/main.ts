import './setUp';

import { AppRegistry } from 'react-native';

import { App } from '../App';

AppRegistry.registerComponent('Stezhka', () => App);
AppRegistry.runApplication('Stezhka', { rootTag: document.getElementById('root') });
