// What `react-native` means in a browser.

export * from 'react-native-web';
export { BackHandler } from './BackHandler';
