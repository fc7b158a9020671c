import { memo, type ReactElement } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { selectReachedUnits, selectReachedWords } from '../../../store/words/selectors';
import type { WordsInBrief } from '../../../utils/course/parts';
import { PARTS_OF_SPEECH } from '../../../utils/course/word';
import { capitalize } from '../../../utils/text/script';
import { Picker } from '../../Picker';
import { Stack } from '../../Stack';
import { unitOption } from '../unitOption';
import type { Filter } from './useFoundWords';

interface Props {
  list: WordsInBrief;
  filter: Filter;
  onChange: (filter: Filter) => void;
}

const SHRINKING = { flexShrink: 1 };

export const Filters = memo(function Filters({ list, filter, onChange }: Props): ReactElement {
  const units = useAppSelector(selectReachedUnits);
  const words = useAppSelector(state => selectReachedWords(state, list));
  const kinds = PARTS_OF_SPEECH.filter(pos => words.some(word => word.pos === pos));

  return (
    <Stack row wrap gap="sm" style={SHRINKING}>
      <Picker
        label="Unit"
        options={[{ value: undefined, label: 'All units' }, ...units.map(unitOption)]}
        value={filter.unitId}
        active={filter.unitId !== undefined}
        onChange={unitId => onChange({ ...filter, unitId })}
      />
      <Picker
        label="Part of speech"
        options={[
          { value: undefined, label: 'All kinds' },
          ...kinds.map(pos => ({ value: pos, label: `${capitalize(pos)}s` })),
        ]}
        value={filter.pos}
        active={filter.pos !== undefined}
        onChange={pos => onChange({ ...filter, pos })}
      />
    </Stack>
  );
});
