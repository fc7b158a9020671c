import { localDateAt } from '../../src/utils/calendar/clock';
import type { ContentPack } from '../../src/utils/course/pack';
import { entriesOf } from '../../src/utils/phrasebook/entries';

/** The address of every signed-in screen, for a learner who has done the first unit. */
export function tourOf(pack: ContentPack, today = localDateAt(new Date())): Record<string, string> {
  const unit = pack.units[0]?.id;
  const show = pack.podcasts.find(({ synthetic }) => synthetic);
  const season = pack.culture.find(
    ({ activeFrom, activeTo }) => (activeFrom ?? '~') <= today && today <= (activeTo ?? ''),
  );
  const phrase = entriesOf(pack.phrasebook).find(each => each.woman && each.replies.length > 0);
  return {
    'Course Map': '/course',
    'Lesson Player': `/lesson/${pack.lessons[0]?.id}`,
    Placement: '/placement',
    'Vocabulary Browser': '/words',
    'Word Detail': `/words/${pack.words.find(({ pos }) => pos === 'verb')?.id}`,
    Reader: '/read',
    Handwriting: `/reading/${pack.guides.find(({ handwriting }) => handwriting)?.id}`,
    'Practice Hub': '/practice',
    'Hands-free': '/hands-free',
    'Saved words': '/saved',
    'Flashcard sources': '/flashcards',
    Flashcards: `/flashcards/unit/${unit}`,
    'Word Match': `/word-match/${unit}`,
    Crossword: `/crossword/${unit}`,
    Review: '/review',
    'About you': '/about-you',
    'About you forms': '/about-you/topic/gender',
    'About you name': '/about-you/topic/name',
    'About you likes': '/about-you/topic/likes',
    'About you aloud': '/about-you/rehearse/aloud',
    Conversations: '/conversations',
    Conversation: `/conversations/${pack.conversations[0]?.id}`,
    'Role-play': `/role-play/${pack.units[1]?.lessonIds[0]}.1`,
    Numbers: '/numbers',
    'A round of numbers': '/numbers/round',
    'Level check': `/check/${pack.levels[0]?.id}`,
    Story: `/story/${pack.stories[0]?.id}`,
    'Long episode': `/episode/${pack.podcasts.flatMap(it => it.episodes).find(it => it.script)?.id}`,
    Explore: '/explore',
    Phrasebook: '/phrasebook',
    'Phrasebook search': '/phrasebook?query=ticket',
    'Starred phrases': '/starred',
    Situation: `/phrasebook/${pack.phrasebook[0]?.id}`,
    Phrase: `/phrase/${phrase?.id}`,
    'Grammar list': '/grammar',
    'Grammar Module': '/grammar/accusative',
    'Grammar practice': '/grammar/accusative/practice',
    Drill: '/grammar/accusative/drill',
    'Reading list': '/reading',
    'Reading Guide': `/reading/${pack.guides[0]?.id}`,
    'Culture Feed': '/culture',
    'Culture note': `/culture/${pack.culture[0]?.id}`,
    ...(season && { 'Culture Experience': `/season/${season.id}` }),
    Podcasts: '/podcasts',
    'Podcast show': `/podcasts/${pack.podcasts.find(({ synthetic }) => !synthetic)?.id}`,
    'Episode Player': `/episode/${show?.episodes[0]?.id}`,
    Progress: '/progress',
    Settings: '/settings',
    'Recovery key': '/settings/recovery-key',
    Credits: '/credits',
    Home: '/',
  };
}
