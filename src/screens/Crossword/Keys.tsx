import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CyrillicKeyboard } from '../../components/keyboard/CyrillicKeyboard';
import { useAppSelector } from '../../store/hooks';
import { selectUsesAppKeyboard } from '../../store/settings';

/** A short phone gets four rows of keys or three, as narrow as the system's, so that the grid fits. */
const columnsAt = (height: number) => (height < 660 ? 12 : height < 760 ? 9 : undefined);

export function Keys(props: ComponentProps<typeof CyrillicKeyboard>): ReactElement | null {
  const { height } = useWindowDimensions();
  if (!useAppSelector(selectUsesAppKeyboard)) return null;
  return <CyrillicKeyboard lettersOnly minColumns={columnsAt(height)} {...props} />;
}
