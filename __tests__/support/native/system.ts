import { Platform, type AppStateStatus } from 'react-native';

const stateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners: (() => boolean | null | undefined)[] = [];

export const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener(type: string, listener: (state: AppStateStatus) => void) {
    if (type === 'change') stateListeners.add(listener);
    return { remove: () => void stateListeners.delete(listener) };
  },
};

export const backHandler = {
  addEventListener(_type: string, listener: (typeof backListeners)[number]) {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
  },
};

export const localize = { getTimeZone: () => system.timeZone, uses24HourClock: () => true };

export const system = {
  /** The zone that the app is told. `Date` keeps the zone of the process. */
  timeZone: 'Europe/Kyiv',
  /** Changes what `Platform` says. Modules that have loaded keep what they read then. */
  become(os: 'ios' | 'android', version = os === 'ios' ? '18.0' : 35) {
    Object.defineProperties(Platform, { OS: { value: os }, Version: { value: version } });
  },
  setAppState(state: AppStateStatus) {
    appState.currentState = state;
    stateListeners.forEach(listener => listener(state));
  },
  /** Android's back button. Says whether the app took the press. */
  pressBack: () => [...backListeners].some(listener => listener()),
  reset() {
    system.timeZone = 'Europe/Kyiv';
    appState.currentState = 'active';
  },
};
