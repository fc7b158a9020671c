import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';

import { CardList } from '../../components/Card';
import { DoneMark } from '../../components/DoneMark';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { Picker } from '../../components/Picker';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { TopBar } from '../../components/TopBar';
import { unitOption } from '../../components/words/unitOption';
import { selectConversations, selectFinishedStages } from '../../store/conversations/selectors';
import { usePart } from '../../store/course/usePart';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentUnit, selectLessonStates } from '../../store/progress/selectors';
import { selectReachedUnits } from '../../store/words/selectors';
import { partId, scenesOf, type Scene } from '../../utils/conversation/rolePlay';
import { STAGES, type Stage } from '../../utils/conversation/stages';

/** How far the learner has come: the hardest stage finished, out of them all. */
function StageMark({ finished }: { finished: readonly Stage[] }): ReactElement {
  const reached = Math.max(...finished.map(stage => STAGES.indexOf(stage) + 1));
  return <DoneMark label={`${reached} of ${STAGES.length}`} />;
}

function UnitTalks({ unitId }: { unitId: string }): ReactElement | null {
  const navigation = useNavigation();
  const finished = useAppSelector(selectFinishedStages);
  const states = useAppSelector(selectLessonStates);
  const conversations = useAppSelector(selectConversations).filter(each => each.unitId === unitId);
  const lessons = usePart(`unit/${unitId}`);
  if (!lessons) return null;

  const scenes = lessons.filter(({ id }) => states.get(id) !== 'locked').flatMap(scenesOf);
  const markOf = (scriptIds: string[]) => {
    const stages = scriptIds.flatMap(id => finished.get(id) ?? []);
    return stages.length > 0 ? <StageMark finished={stages} /> : undefined;
  };
  const partIds = (scene: Scene) => scene.parts.map(part => partId(scene, part));

  if (conversations.length + scenes.length === 0) {
    return (
      <EmptyState
        title="Nobody to talk to yet"
        message="Conversations begin after the alphabet. You can then take a part in every dialogue that you reach."
      />
    );
  }
  return (
    <>
      {conversations.length > 0 && (
        <Section title="Speak for yourself">
          <CardList>
            {conversations.map(({ id, title, situation, state }) => (
              <LinkRow
                key={id}
                icon={MessagesSquare}
                title={title}
                detail={state === 'locked' ? 'Opens when you finish this unit.' : situation}
                disabled={state === 'locked'}
                trailing={
                  state === 'locked' ? <Icon glyph={Lock} color="muted" size={20} /> : markOf([id])
                }
                onPress={() => navigation.navigate('Conversation', { id })}
              />
            ))}
          </CardList>
        </Section>
      )}
      {scenes.length > 0 && (
        <Section title="Take a part in a dialogue">
          <CardList>
            {scenes.map(scene => (
              <LinkRow
                key={scene.id}
                title={scene.title}
                detail={scene.parts.join(', ')}
                trailing={markOf(partIds(scene))}
                onPress={() => navigation.navigate('RolePlay', { id: scene.id })}
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

/** A unit's conversation and dialogues. It opens at the latest conversation that is waiting. */
export function Conversations(): ReactElement {
  const units = useAppSelector(selectReachedUnits);
  const current = useAppSelector(selectCurrentUnit);
  const latest = useAppSelector(selectConversations)
    .filter(({ state }) => state !== 'locked')
    .pop();
  const [unitId, setUnitId] = useState(latest?.state === 'open' ? latest.unitId : current?.id);

  return (
    <Screen header={<TopBar title="Conversations" />}>
      {units.length > 1 && (
        <Stack row>
          <Picker
            label="Unit"
            options={units.map(unitOption).reverse()}
            value={unitId}
            onChange={setUnitId}
          />
        </Stack>
      )}
      {unitId !== undefined && <UnitTalks unitId={unitId} />}
    </Screen>
  );
}
