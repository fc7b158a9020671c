import './setUp';

import { AppRegistry } from 'react-native';

import { App } from '../App';
import { keepForOffline } from './offline';

AppRegistry.registerComponent('Stezhka', () => App);
AppRegistry.runApplication('Stezhka', { rootTag: document.getElementById('root') });

// Without the worker the app still runs, only not offline.
window.addEventListener('load', () => keepForOffline().catch(() => undefined));
