import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhraseList } from '../../components/audio/PhraseList';
import { Button } from '../../components/Button';
import { DoneMark } from '../../components/DoneMark';
import { StepHeading } from '../../components/exercise/StepHeading';
import { Markdown } from '../../components/Markdown';
import { ProgressTopBar } from '../../components/ProgressTopBar';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Border } from '../../components/stitch/Border';
import { Motif } from '../../components/stitch/Motif';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { selectIsDone } from '../../store/explore';
import { useAppSelector } from '../../store/hooks';
import type { CultureItem, CulturePage } from '../../utils/course/library';
import { AWARDS } from '../../utils/progress/awards';
import { Heritage } from './Heritage';
import type { Bookmark } from './useBookmark';

function Cover({ season, isDone }: { season: CultureItem; isDone: boolean }): ReactElement {
  return (
    <>
      <Stack gap="md" align="center">
        {season.motif && <Motif rows={season.motif} size={200} />}
        <StepHeading title={season.title} large />
        <Text color="muted" center>
          {season.summary}
        </Text>
        {isDone && <DoneMark label="Quiz done this year" />}
      </Stack>
      <Border />
      <Markdown>{season.body}</Markdown>
      {season.heritageQuery !== null && <Heritage cultureId={season.id} />}
    </>
  );
}

function Page({ page, overline }: { page: CulturePage; overline: string }): ReactElement {
  return (
    <Stack gap="lg">
      <StepHeading overline={overline} title={page.title} />
      <Markdown>{page.body}</Markdown>
      <PhraseList phrases={page.phrases} />
    </Stack>
  );
}

function PhraseCards({ phrases }: Pick<CultureItem, 'phrases'>): ReactElement {
  return (
    <Stack gap="md">
      <StepHeading overline="Phrases to keep" title="Tap each one and say it back" />
      {phrases.map((phrase, index) => (
        <PhraseList key={index} phrases={[phrase]} autoplay={index === 0} />
      ))}
    </Stack>
  );
}

interface Props {
  season: CultureItem;
  bookmark: Bookmark;
  onQuiz: () => void;
  /** Ends a season that has no quiz. */
  onFinish: () => void;
}

/** Everything before the quiz, a page at a time. */
export function SeasonPages({ season, bookmark, onQuiz, onFinish }: Props): ReactElement {
  const isDone = useAppSelector(selectIsDone)('culture', season.id);
  const { pages, phrases, quiz } = season;

  const leaves = [
    <Cover season={season} isDone={isDone} />,
    ...pages.map((page, before) => (
      <Page page={page} overline={`Page ${before + 1} of ${pages.length}`} />
    )),
    ...(phrases.length > 0 ? [<PhraseCards phrases={phrases} />] : []),
  ];
  // A course update may have shortened the season.
  const index = Math.min(bookmark.page, leaves.length - 1);

  function forward() {
    if (index < leaves.length - 1) {
      return { label: index === 0 ? 'Begin' : 'Next', onPress: () => bookmark.turnTo(index + 1) };
    }
    if (quiz.length === 0) return { label: 'Finish', onPress: onFinish };
    return { label: isDone ? 'Quiz again' : `Quiz for ${AWARDS.culture} XP`, onPress: onQuiz };
  }

  const header =
    index === 0 ? (
      <TopBar />
    ) : (
      <ProgressTopBar kind="back" label="Pages read" value={index} max={leaves.length - 1} />
    );
  const footer = (
    <Stack row wrap gap="md">
      {index > 0 && (
        <Button label="Previous" kind="quiet" onPress={() => bookmark.turnTo(index - 1)} />
      )}
      <Button {...forward()} style={styles.forward} />
    </Stack>
  );
  return (
    <Screen key={index} header={header} footer={footer}>
      {leaves[index]}
    </Screen>
  );
}

const styles = StyleSheet.create({ forward: { flexGrow: 1 } });
