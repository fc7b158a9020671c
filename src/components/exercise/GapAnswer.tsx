import type { ReactElement } from 'react';
import { Text as Span } from 'react-native';

import { Text } from '../Text';
import { themed } from '../theme';
import { toneOf, type ChoosingProps } from './choosing';
import { TileBank } from './TileBank';

export function GapAnswer({
  exercise: { frame },
  options,
  chosen,
  onChoose,
  verdict,
}: ChoosingProps): ReactElement {
  const styles = useStyles();
  const word = options[chosen[0] ?? -1];
  return (
    <>
      <Text preset="ukrainianLarge" center>
        {frame?.before}
        <Span style={[styles[toneOf(verdict)], word !== undefined && styles.filled]}>
          {word ?? '_____'}
        </Span>
        {frame?.after}
      </Text>
      <TileBank
        options={options}
        chosen={chosen}
        verdict={verdict}
        onTake={index => onChoose([index])}
      />
    </>
  );
}

const useStyles = themed(colors => ({
  action: { color: colors.action },
  correct: { color: colors.correct },
  viburnum: { color: colors.viburnum },
  filled: { textDecorationLine: 'underline' },
}));
