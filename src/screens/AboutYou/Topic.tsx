import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Loading } from '../../components/Loading';
import { Missing } from '../../components/Missing';
import { useTask } from '../../components/useTask';
import type { ScreenProps } from '../../navigation/routes';
import { answerTopic, selectLearner } from '../../store/aboutYou/learner';
import { useTopics } from '../../store/aboutYou/useTopics';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { genderOf, isOpen, nextTopicId, type TopicAnswer } from '../../utils/aboutYou/introduction';
import { GENDER_TOPIC, type Topic } from '../../utils/course/aboutYou';
import { GenderForm } from './GenderForm';
import { NameForm } from './NameForm';
import { NotOpenYet } from './NotOpenYet';
import { OptionsForm } from './OptionsForm';

interface Props {
  id: string;
  /** Left out for the learner's gender. */
  topic?: Topic;
  onSaved: (wasNew: boolean) => void;
}

function Editor({ id, topic, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const learner = useAppSelector(selectLearner);
  const [wasNew] = useState(!learner.answers[id]);
  const [isSaved, setSaved] = useState(false);
  const save = useTask(async (answer: TopicAnswer) => {
    await dispatch(answerTopic(id, answer));
    setSaved(true);
  });

  // Leaves after the render in which the name's guard has gone, so that it does not ask.
  const leave = useEffectEvent(() => onSaved(wasNew));
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  if (!topic) return <GenderForm learner={learner} save={save} />;
  if (topic.typed)
    return <NameForm topic={topic} learner={learner} save={save} isSaved={isSaved} />;
  return <OptionsForm topic={topic} learner={learner} save={save} />;
}

/** Asks about one topic. A first answer leads on to the next topic that has none. */
export function AboutYouTopic({ route, navigation }: ScreenProps<'AboutYouTopic'>): ReactElement {
  const { id } = route.params;
  const topics = useTopics();
  const learner = useAppSelector(selectLearner);
  if (!topics) return <Loading />;
  const topic = topics.find(each => each.id === id);
  if (!topic && id !== GENDER_TOPIC) return <Missing what="topic" />;
  if (topic && !isOpen(topic, learner)) return <NotOpenYet topic={topic} />;

  const goOn = (wasNew: boolean) => {
    const nextId = wasNew ? nextTopicId(topics, learner) : undefined;
    if (nextId) navigation.setParams({ id: nextId });
    else navigation.popTo('AboutYou');
  };
  // No sentence can be offered before the gender is known.
  const shown = genderOf(learner) ? topic : undefined;
  const shownId = shown?.id ?? GENDER_TOPIC;
  return <Editor key={shownId} id={shownId} topic={shown} onSaved={goOn} />;
}
