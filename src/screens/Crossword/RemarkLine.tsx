import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { useAlert } from '../../components/useAnnouncement';
import type { Remark } from '../../utils/crossword/solving';
import { describeRemark } from './wording';

export function RemarkLine({ remark }: { remark: Remark }): ReactElement {
  const { text, isTrouble } = describeRemark(remark);
  useAlert(text);
  return (
    <Text role="alert" preset="label" color={isTrouble ? 'viburnum' : 'correct'} center>
      {text}
    </Text>
  );
}
