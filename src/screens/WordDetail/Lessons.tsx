import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LinkRow } from '../../components/LinkRow';
import { Section } from '../../components/Section';
import { selectOutline } from '../../store/course/slice';
import { useAppSelector } from '../../store/hooks';
import { selectLessonStates } from '../../store/progress/selectors';

/** A common word is in a hundred lessons. */
const SHOWN_AT_FIRST = 3;

/** The lessons that use a word, starting with the one that teaches it. */
export function Lessons({ ids }: { ids: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const { units, lessons } = useAppSelector(selectOutline);
  const states = useAppSelector(selectLessonStates);
  const [showsAll, setShowsAll] = useState(ids.length <= SHOWN_AT_FIRST + 1);
  const byId = new Map(lessons.map(lesson => [lesson.id, lesson]));
  const shown = (showsAll ? ids : ids.slice(0, SHOWN_AT_FIRST)).flatMap(id => byId.get(id) ?? []);

  return (
    <Section title="In the course">
      <CardList>
        {shown.map(({ id, title, unitId }) => {
          const locked = states.get(id) === 'locked';
          const unit = units.find(each => each.id === unitId);
          return (
            <LinkRow
              key={id}
              title={title}
              detail={[`Unit ${unit?.order}`, id === ids[0] && 'Taught here', locked && 'Locked']
                .filter(Boolean)
                .join(' · ')}
              disabled={locked}
              trailing={locked ? <Icon glyph={Lock} color="muted" size={18} /> : undefined}
              onPress={() => navigation.dispatch(StackActions.push('Lesson', { id }))}
            />
          );
        })}
      </CardList>
      {!showsAll && (
        <Button
          label={`Show all ${ids.length} lessons`}
          kind="quiet"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
