import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Way } from '../utils/aboutYou/rehearsal';

import type { NumberTopic } from '../utils/course/numbers';

export type TabParams = {
  Home: undefined;
  CourseMap: undefined;
  Vocabulary: undefined;
  PracticeHub: undefined;
  Explore: undefined;
};

type ById = { id: string };

export type GuestParams = {
  Onboarding: undefined;
  SignIn: undefined;
};

/** The screens that open above the tabs. */
export type LearnerParams = {
  Lesson: ById;
  /** With a unit, it tests into that one. */
  Placement: { unitId?: string } | undefined;
  LevelCheck: ById;
  Progress: undefined;
  Settings: undefined;
  RecoveryKey: undefined;
  Credits: undefined;
  WordDetail: ById;
  Reader: undefined;
  Deck: ById;
  DeckWords: ById;
  SavedWords: undefined;
  HandsFree: undefined;
  Flashcards: undefined;
  CardRound: { source: 'saved' | 'deck' | 'unit'; id?: string };
  WordMatch: { unitId: string };
  Crossword: { unitId: string };
  Review: undefined;
  Numbers: undefined;
  NumberRound: { topic?: NumberTopic } | undefined;
  AboutYou: undefined;
  AboutYouTopic: ById;
  AboutYouRound: { way: Way };
  Conversations: undefined;
  Conversation: ById;
  RolePlay: ById;
  Phrasebook: { query?: string } | undefined;
  StarredPhrases: undefined;
  Situation: ById;
  Phrase: ById;
  GrammarList: undefined;
  GrammarModule: ById;
  GrammarPractice: ById;
  Drill: ById;
  GuideList: undefined;
  ReadingGuide: ById;
  Story: ById;
  CultureFeed: undefined;
  CultureNote: ById;
  CultureExperience: ById;
  Podcasts: undefined;
  PodcastShow: ById;
  EpisodePlayer: ById;
};

export type RootParams = GuestParams &
  LearnerParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads it from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
