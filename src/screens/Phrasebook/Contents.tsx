import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { space } from '../../components/theme';
import {
  SITUATION_GROUPS,
  type Situation,
  type SituationGroup,
} from '../../utils/course/phrasebook';
import { countOf } from '../../utils/text/count';
import { useListMargins } from './EntryList';
import { SituationRow } from './SituationRow';
import { useStarredEntries } from './useStarredEntries';

const TITLES: Record<SituationGroup, string> = {
  urgent: 'When it cannot wait',
  travel: 'Travelling',
  guest: 'Being a guest',
};

export function Contents({ situations }: { situations: Situation[] }): ReactElement {
  const navigation = useNavigation();
  const starred = useStarredEntries() ?? [];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useListMargins(), { gap: space.xl }]}
    >
      {situations.length === 0 && (
        <EmptyState
          title="The phrasebook is not here yet"
          message="It comes with an update of the course. Connect to the internet to get it."
        />
      )}
      {starred.length > 0 && (
        <CardList>
          <LinkRow
            icon={Star}
            title="Starred"
            detail={countOf(starred.length, 'phrase')}
            onPress={() => navigation.navigate('StarredPhrases')}
          />
        </CardList>
      )}
      {SITUATION_GROUPS.map(group => {
        const members = situations.filter(situation => situation.group === group);
        return members.length === 0 ? null : (
          <Section key={group} title={TITLES[group]}>
            <CardList>
              {members.map(situation => (
                <SituationRow key={situation.id} situation={situation} />
              ))}
            </CardList>
          </Section>
        );
      })}
    </ScrollView>
  );
}
