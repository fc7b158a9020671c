import { createSelector } from '@reduxjs/toolkit';

import type { Stage } from '../../utils/conversation/stages';
import type { ConversationOutline } from '../../utils/course/parts';
import type { LessonState } from '../../utils/progress/unlocking';
import { selectOutline } from '../course/slice';
import { selectLessonStates } from '../progress/selectors';
import type { RootState } from '../types';

/** The stages at which each conversation, and each part in a dialogue, has been finished. */
export const selectFinishedStages = createSelector(
  [(state: RootState) => state.progress.edits.conversation],
  records => {
    const stages = new Map<string, Stage[]>();
    for (const { scriptId, stage } of Object.values(records)) {
      stages.set(scriptId, [...(stages.get(scriptId) ?? []), stage]);
    }
    return stages;
  },
);

interface ListedConversation extends ConversationOutline {
  state: LessonState;
}

/** A conversation opens when its unit's last lesson is done. No lesson ever waits for one. */
export const selectConversations = createSelector(
  [selectOutline, selectLessonStates, selectFinishedStages],
  ({ units, conversations }, lessonStates, finished) =>
    conversations.map((conversation): ListedConversation => {
      const lessonIds = units.find(({ id }) => id === conversation.unitId)?.lessonIds ?? [];
      const isOpen = lessonStates.get(lessonIds[lessonIds.length - 1] ?? '') === 'done';
      const state = finished.has(conversation.id) ? 'done' : isOpen ? 'open' : 'locked';
      return { ...conversation, state };
    }),
);
