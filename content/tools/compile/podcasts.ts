import { type Level, levelSchema } from '../../../src/utils/course/common';
import type { Episode, FeedSource, PodcastShow } from '../../../src/utils/course/library';
import type { Speech } from '../audio/speech';
import { isStreamable, MAX_DURATION_SEC, SOUNDS } from '../feeds/sounds';
import type { Lexicon } from '../lexicon/Lexicon';
import type { Field } from '../source/Field';
import { readArticles } from './articles';
import type { Compilation } from './Compilation';
import { readDialogue, readScript } from './dialogue';

const SHOW_KEYS = ['level', 'publisher', 'episodes', 'home', 'feed', 'appleId', 'prefix'];
const EPISODE_KEYS = ['id', 'title', 'notes', 'unit', 'words'];

type Text = Pick<Episode, 'transcript' | 'script'>;
type Sound = Text & Pick<Episode, 'audioUrl' | 'durationSec' | 'pageUrl' | 'number'>;

/** An A1 episode is short, and each of its lines can be heard alone. Later ones are too long for that. */
function readText(
  lines: Field,
  level: Level,
  course: Compilation,
  lexicon: Lexicon,
): [Text, Speech[]] {
  if (level === 'A1') {
    const read = readDialogue(lines, course, lexicon);
    return [{ transcript: read.map(({ line }) => line) }, read.map(({ speech }) => speech)];
  }
  const read = readScript(lines, course, lexicon);
  return [
    { transcript: [], script: read.map(({ line }) => line) },
    read.map(({ speech }) => speech),
  ];
}

function readOwnSound(episode: Field, level: Level, course: Compilation, lexicon: Lexicon): Sound {
  const lines = episode.allow([...EPISODE_KEYS, 'lines']).get('lines');
  const [text, speeches] = readText(lines, level, course, lexicon);
  const { key } = course.clips.atLevel(level, () => course.clips.addEpisode(episode, speeches));
  const seconds = course.secondsOf(key);
  return {
    audioUrl: seconds ? `/media/audio/${key}` : null,
    durationSec: seconds ? Math.max(1, Math.round(seconds)) : null,
    pageUrl: null,
    ...text,
  };
}

function readPublishedSound(episode: Field, found: Field | undefined, course: Compilation): Sound {
  const number = episode
    .allow([...EPISODE_KEYS, 'number', 'page'])
    .get('number')
    .token();
  const duration = found?.optional('durationSec');
  const audioUrl = found && course.url(found.get('audioUrl'));
  return {
    audioUrl: audioUrl && isStreamable(audioUrl) ? audioUrl : null,
    durationSec:
      duration && duration.token() !== 'null' ? duration.integer(1, MAX_DURATION_SEC) : null,
    pageUrl: course.url(episode.get('page')),
    ...(/^\d{1,5}$/.test(number) && { number: Number(number) }),
    transcript: [],
  };
}

function readFeedSource(show: Field, course: Compilation): FeedSource | undefined {
  const url = show.has('feed') ? course.url(show.get('feed')) : undefined;
  const appleId = show.optional('appleId')?.token();
  const prefix = show.optional('prefix')?.text();
  if (!prefix) return undefined;
  if (url) return { url, prefix };
  return appleId ? { appleId, prefix } : undefined;
}

export function readPodcasts(course: Compilation, lexicon: Lexicon): PodcastShow[] {
  const feeds = course.source.has(SOUNDS) ? course.source.yaml(SOUNDS) : undefined;

  function readEpisode(episode: Field, level: Level): Episode {
    const id = episode.get('id').token();
    course.ids.declare('episode', id, episode);
    const unit = episode.optional('unit');
    return {
      id,
      title: course.prose(episode.get('title')),
      notes: course.markdown(episode.get('notes')),
      unitTag: unit ? course.ids.refer('unit', unit) : null,
      keyWordIds: episode.list('words').map(word => course.ids.refer('word', word)),
      ...(episode.has('lines')
        ? readOwnSound(episode, level, course, lexicon)
        : readPublishedSound(episode, feeds?.optional(id), course)),
    };
  }

  return readArticles('podcasts', 'podcast', SHOW_KEYS, course).map(([article, root]) => {
    const level = root.get('level').oneOf(levelSchema.options) ?? 'A1';
    const episodes = root
      .get('episodes')
      .items()
      .map(episode => readEpisode(episode, level));
    const home = root.optional('home');
    return {
      ...article,
      level,
      publisher: root.get('publisher').text(),
      homeUrl: home ? course.url(home) : null,
      synthetic: episodes.some(({ transcript, script = transcript }) => script.length > 0),
      feed: readFeedSource(root, course),
      episodes,
    };
  });
}
