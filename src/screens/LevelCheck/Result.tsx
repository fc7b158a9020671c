import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import type { RunResult } from '../../components/exercise/ScoredRun';
import { accuracyStat, Summary } from '../../components/exercise/Summary';
import { LinkRow } from '../../components/LinkRow';
import { Markdown } from '../../components/Markdown';
import { Points, type Point } from '../../components/Points';
import { Section } from '../../components/Section';
import { SPRIG } from '../../components/stitch/patterns';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import type { CourseLevel } from '../../utils/course/level';
import { judge } from '../../utils/levels/check';
import { capitalize } from '../../utils/text/script';

interface Props extends RunResult {
  level: CourseLevel;
}

export function Result({ level, reward, answers, accuracy }: Props): ReactElement {
  const navigation = useNavigation();
  const { lessons } = useAppSelector(selectOutline);
  const findings = judge(level.abilities, lessons, answers);
  const shown = findings.filter(({ isShown }) => isShown);
  const weak = findings.flatMap(({ ability, isShown, lessonId }) => {
    const lesson = isShown ? undefined : lessons.find(({ id }) => id === lessonId);
    return lesson ? { ability, lesson } : [];
  });
  const isWhole = shown.length === findings.length;
  const leave = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'CourseMap' }));

  return (
    <Summary
      title={isWhole ? `${level.level} is yours` : `Your ${level.level} so far`}
      message={`You showed ${shown.length} of this level’s ${findings.length} skills.`}
      picture={isWhole ? undefined : SPRIG}
      reward={reward}
      stat={accuracyStat(accuracy)}
      actions={<Button label="Back to the course" onPress={leave} />}
    >
      {shown.length > 0 && (
        <Section title="You can">
          <Points
            points={shown.map(({ ability }): Point => [CircleCheck, capitalize(ability.text)])}
          />
        </Section>
      )}
      {weak.length > 0 && (
        <Section title="Worth more practice">
          <CardList>
            {weak.map(({ ability, lesson }) => (
              <LinkRow
                key={ability.text}
                title={capitalize(ability.text)}
                detail={`Play “${lesson.title}” again`}
                onPress={() => navigation.navigate('Lesson', { id: lesson.id })}
              />
            ))}
          </CardList>
        </Section>
      )}
      <Section title="What comes next">
        <Markdown>{level.advice}</Markdown>
      </Section>
    </Summary>
  );
}
