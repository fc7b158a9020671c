import { lazyScreen, type LazyScreen } from './lazyScreen';
import type { GuestParams, LearnerParams, RootParams, ScreenProps } from './routes';

export interface Route<Name extends keyof RootParams> {
  /** Its address and window title in a browser. */
  path: string;
  title: string;
  screen: LazyScreen<ScreenProps<Name>>;
  /** A swipe from the edge must not leave a lesson or game. */
  immersive?: boolean;
}

export type Routes<Params> = { [Name in keyof Params & keyof RootParams]: Route<Name> };

export const GUEST_ROUTES: Routes<GuestParams> = {
  Onboarding: {
    path: 'welcome',
    title: 'Welcome',
    screen: lazyScreen(async () => (await import('../screens/Onboarding')).Onboarding),
  },
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    screen: lazyScreen(async () => (await import('../screens/SignIn')).SignIn),
  },
};

export const LEARNER_ROUTES: Routes<LearnerParams> = {
  Lesson: {
    path: 'lesson/:id',
    title: 'Lesson',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Lesson')).LessonPlayer),
  },
  Placement: {
    path: 'placement/:unitId?',
    title: 'Placement test',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Placement')).Placement),
  },
  LevelCheck: {
    path: 'check/:id',
    title: 'Level check',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/LevelCheck')).LevelCheck),
  },
  WordDetail: {
    path: 'words/:id',
    title: 'Word',
    screen: lazyScreen(async () => (await import('../screens/WordDetail')).WordDetail),
  },
  Reader: {
    path: 'read',
    title: 'Read a message',
    screen: lazyScreen(async () => (await import('../screens/Reader')).Reader),
  },
  SavedWords: {
    path: 'saved',
    title: 'Saved words',
    screen: lazyScreen(async () => (await import('../screens/Deck/SavedWords')).SavedWords),
  },
  Deck: {
    path: 'decks/:id',
    title: 'Deck',
    screen: lazyScreen(async () => (await import('../screens/Deck')).Deck),
  },
  DeckWords: {
    path: 'decks/:id/add',
    title: 'Add words',
    screen: lazyScreen(async () => (await import('../screens/Deck/DeckWords')).DeckWords),
  },
  Flashcards: {
    path: 'flashcards',
    title: 'Flashcards',
    screen: lazyScreen(async () => (await import('../screens/Flashcards')).Flashcards),
  },
  CardRound: {
    path: 'flashcards/:source/:id?',
    title: 'Flashcards',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Flashcards/CardRound')).CardRound),
  },
  HandsFree: {
    path: 'hands-free',
    title: 'Hands-free',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/HandsFree')).HandsFree),
  },
  Phrasebook: {
    path: 'phrasebook',
    title: 'Phrasebook',
    screen: lazyScreen(async () => (await import('../screens/Phrasebook')).Phrasebook),
  },
  StarredPhrases: {
    path: 'starred',
    title: 'Starred phrases',
    screen: lazyScreen(async () => (await import('../screens/Phrasebook/Starred')).StarredPhrases),
  },
  Situation: {
    path: 'phrasebook/:id',
    title: 'Phrasebook',
    screen: lazyScreen(async () => (await import('../screens/Phrasebook/Situation')).Situation),
  },
  Phrase: {
    path: 'phrase/:id',
    title: 'Phrase',
    screen: lazyScreen(async () => (await import('../screens/Phrasebook/Phrase')).Phrase),
  },
  GrammarList: {
    path: 'grammar',
    title: 'Grammar',
    screen: lazyScreen(async () => (await import('../screens/Grammar/List')).GrammarList),
  },
  GrammarModule: {
    path: 'grammar/:id',
    title: 'Grammar',
    screen: lazyScreen(async () => (await import('../screens/Grammar/Module')).GrammarModule),
  },
  GrammarPractice: {
    path: 'grammar/:id/practice',
    title: 'Grammar practice',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Grammar/Practice')).GrammarPractice),
  },
  Drill: {
    path: 'grammar/:id/drill',
    title: 'Drill',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Drill')).Drill),
  },
  GuideList: {
    path: 'reading',
    title: 'Reading',
    screen: lazyScreen(async () => (await import('../screens/Guides/List')).GuideList),
  },
  ReadingGuide: {
    path: 'reading/:id',
    title: 'Reading guide',
    screen: lazyScreen(async () => (await import('../screens/Guides/Guide')).ReadingGuide),
  },
  Story: {
    path: 'story/:id',
    title: 'Story',
    screen: lazyScreen(async () => (await import('../screens/Story')).Story),
  },
  CultureFeed: {
    path: 'culture',
    title: 'Culture',
    screen: lazyScreen(async () => (await import('../screens/Culture/Feed')).CultureFeed),
  },
  CultureExperience: {
    path: 'season/:id',
    title: 'Season',
    immersive: true,
    screen: lazyScreen(
      async () => (await import('../screens/Culture/Experience')).CultureExperience,
    ),
  },
  CultureNote: {
    path: 'culture/:id',
    title: 'Culture',
    screen: lazyScreen(async () => (await import('../screens/Culture/Note')).CultureNote),
  },
  Conversations: {
    path: 'conversations',
    title: 'Conversations',
    screen: lazyScreen(async () => (await import('../screens/Conversations/List')).Conversations),
  },
  Conversation: {
    path: 'conversations/:id',
    title: 'Conversation',
    immersive: true,
    screen: lazyScreen(
      async () => (await import('../screens/Conversations/Conversation')).Conversation,
    ),
  },
  RolePlay: {
    path: 'role-play/:id',
    title: 'Role-play',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Conversations/RolePlay')).RolePlay),
  },
  WordMatch: {
    path: 'word-match/:unitId',
    title: 'Word Match',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/WordMatch')).WordMatch),
  },
  Crossword: {
    path: 'crossword/:unitId',
    title: 'Crossword',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Crossword')).Crossword),
  },
  Review: {
    path: 'review',
    title: 'Daily review',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Review')).Review),
  },
  AboutYou: {
    path: 'about-you',
    title: 'About you',
    screen: lazyScreen(async () => (await import('../screens/AboutYou')).AboutYou),
  },
  AboutYouTopic: {
    path: 'about-you/topic/:id',
    title: 'About you',
    screen: lazyScreen(async () => (await import('../screens/AboutYou/Topic')).AboutYouTopic),
  },
  AboutYouRound: {
    path: 'about-you/rehearse/:way',
    title: 'Rehearsal',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/AboutYou/Round')).AboutYouRound),
  },
  Numbers: {
    path: 'numbers',
    title: 'Numbers',
    screen: lazyScreen(async () => (await import('../screens/Numbers')).Numbers),
  },
  NumberRound: {
    path: 'numbers/round/:topic?',
    title: 'Numbers',
    immersive: true,
    screen: lazyScreen(async () => (await import('../screens/Numbers/NumberRound')).NumberRound),
  },
  Progress: {
    path: 'progress',
    title: 'Progress',
    screen: lazyScreen(async () => (await import('../screens/Progress')).Progress),
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    screen: lazyScreen(async () => (await import('../screens/Settings')).Settings),
  },
  RecoveryKey: {
    path: 'settings/recovery-key',
    title: 'Recovery key',
    screen: lazyScreen(async () => (await import('../screens/RecoveryKey')).RecoveryKey),
  },
  Credits: {
    path: 'credits',
    title: 'Credits',
    screen: lazyScreen(async () => (await import('../screens/Credits')).Credits),
  },
  Podcasts: {
    path: 'podcasts',
    title: 'Podcasts',
    screen: lazyScreen(async () => (await import('../screens/Podcasts')).Podcasts),
  },
  PodcastShow: {
    path: 'podcasts/:id',
    title: 'Podcast',
    screen: lazyScreen(async () => (await import('../screens/Podcasts/Show')).Show),
  },
  EpisodePlayer: {
    path: 'episode/:id',
    title: 'Episode',
    screen: lazyScreen(async () => (await import('../screens/EpisodePlayer')).EpisodePlayer),
  },
};
