import BookA from 'lucide-react-native/icons/book-a';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import type { ComponentType } from 'react';

import type { Glyph } from '../components/Icon';
import { Home } from '../screens/Home';
import { lazyScreen } from './lazyScreen';
import type { TabParams } from './routes';

interface Tab {
  path: string;
  title: string;
  icon: Glyph;
  screen: ComponentType & { preload?: () => Promise<unknown> };
}

export const TABS: Record<keyof TabParams, Tab> = {
  Home: { path: '', title: 'Home', icon: House, screen: Home },
  CourseMap: {
    path: 'course',
    title: 'Course',
    icon: Route,
    screen: lazyScreen(async () => (await import('../screens/CourseMap')).CourseMap),
  },
  Vocabulary: {
    path: 'words',
    title: 'Words',
    icon: BookA,
    screen: lazyScreen(async () => (await import('../screens/Vocabulary')).Vocabulary),
  },
  PracticeHub: {
    path: 'practice',
    title: 'Practice',
    icon: Layers,
    screen: lazyScreen(async () => (await import('../screens/Practice')).PracticeHub),
  },
  Explore: {
    path: 'explore',
    title: 'Explore',
    icon: Compass,
    screen: lazyScreen(async () => (await import('../screens/Explore')).Explore),
  },
};
