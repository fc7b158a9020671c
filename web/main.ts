import './setUp';

import { AppRegistry } from 'react-native';

import { App } from '../App';
import { name } from '../app.json';
import { keepFocus } from './keepFocus';
import { answerKeys } from './keyboard';
import { keepForOffline } from './offline';
import { removeOldStyles } from './oldStyles';
import { answerShortcuts } from './shortcuts';

answerKeys();
answerShortcuts();
keepFocus();
removeOldStyles();

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Without the worker the app still runs, only not offline.
window.addEventListener('load', () => void keepForOffline().catch(() => undefined));
