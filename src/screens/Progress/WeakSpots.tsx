import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, CardList } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStandings } from '../../store/patterns/useStandings';
import { describeUses, weakestOf } from '../../utils/patterns/weakSpots';

const TOO_EARLY =
  'Nothing to work on yet. If an ending keeps tripping you up, it will show here with a short drill.';
const NONE_WEAK = 'No weak spots just now. You are getting your endings right.';

/** The patterns that the learner gets wrong most often. Each starts its drill. */
export function WeakSpots(): ReactElement | null {
  const navigation = useNavigation();
  const standings = useStandings();
  if (!standings) return null;

  const weakest = weakestOf(standings);
  return (
    <Section title="Weak spots">
      {weakest.length === 0 ? (
        <Card>
          <Text color="muted">{standings.length === 0 ? TOO_EARLY : NONE_WEAK}</Text>
        </Card>
      ) : (
        <CardList>
          {weakest.map(({ grammarId, name, uses }) => (
            <LinkRow
              key={grammarId}
              title={name}
              detail={describeUses(uses)}
              trailing={
                <Text preset="label" color="action">
                  Drill
                </Text>
              }
              onPress={() => navigation.navigate('Drill', { id: grammarId })}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
