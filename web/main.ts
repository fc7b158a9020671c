import './setUp';

import { AppRegistry } from 'react-native';

import { App } from '../App';
import { keepFocus } from './keepFocus';
import { answerKeys } from './keyboard';
import { keepForOffline } from './offline';

answerKeys();
keepFocus();

AppRegistry.registerComponent('Stezhka', () => App);
AppRegistry.runApplication('Stezhka', { rootTag: document.getElementById('root') });

// Without the worker the app still runs, only not offline.
window.addEventListener('load', () => keepForOffline().catch(() => undefined));
