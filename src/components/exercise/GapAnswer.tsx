import type { ReactElement } from 'react';

import type { Frame } from '../../utils/course/lesson';
import { Button } from '../Button';
import type { AnsweringProps } from './answering';
import { Gaps } from './Gaps';
import { TileBank } from './TileBank';

/** Tiles fill the gaps in order. Once all are full, another tile replaces the last. */
export function GapAnswer({
  exercise,
  frame,
  options,
  chosen,
  onChoose,
  verdict,
}: AnsweringProps & { frame: Frame }): ReactElement {
  const earlierGaps = frame.between?.length ?? 0;
  return (
    <>
      <Gaps
        exercise={exercise}
        frame={frame}
        answer={chosen.map(index => options[index]).join(' ')}
        verdict={verdict}
      />
      <TileBank
        options={options}
        chosen={chosen}
        verdict={verdict}
        onTake={index => onChoose([...chosen.slice(0, earlierGaps), index])}
      />
      {earlierGaps > 0 && chosen.length > 0 && !verdict && (
        <Button
          label="Take one back"
          shortcut="Backspace"
          kind="quiet"
          onPress={() => onChoose(chosen.slice(0, -1))}
        />
      )}
    </>
  );
}
