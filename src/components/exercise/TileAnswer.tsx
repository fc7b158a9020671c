import type { ReactElement } from 'react';

import { kindOf } from '../../utils/exercise/kinds';
import { isDontKnow } from '../../utils/grading/grade';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';
import { toneOf, type AnsweringProps } from './answering';
import { GapAnswer } from './GapAnswer';
import { Tile } from './Tile';
import { TileBank } from './TileBank';

export function TileAnswer(props: AnsweringProps): ReactElement | null {
  const styles = useStyles();
  const { exercise, options, chosen, onChoose, verdict, isCompared } = props;
  const { frame } = kindOf(exercise);
  if (frame) return <GapAnswer {...props} frame={frame} />;
  if (isDontKnow(verdict)) return null;
  return (
    <>
      <Stack role="group" aria-label="Your answer" row wrap gap="sm" style={styles.cloth}>
        {chosen.length === 0 && (
          <Text color="muted" center style={styles.hint}>
            Tap the words in order
          </Text>
        )}
        {chosen.map(index => (
          <Tile
            key={index}
            word={options[index] ?? ''}
            placed={isCompared ? 'action' : toneOf(verdict)}
            shortcut={index === chosen.at(-1) ? 'Backspace' : undefined}
            disabled={verdict !== undefined}
            onPress={() => onChoose(chosen.filter(other => other !== index))}
          />
        ))}
      </Stack>
      <TileBank
        options={options}
        chosen={chosen}
        verdict={verdict}
        onTake={index => onChoose([...chosen, index])}
      />
    </>
  );
}

const useStyles = themed(colors => ({
  // Two rows tall from the start, so that the bank does not move under the thumb.
  cloth: {
    minHeight: 132,
    alignContent: 'center',
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  hint: { flex: 1 },
}));
