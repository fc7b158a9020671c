import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { StepHeading } from '../exercise/StepHeading';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

interface Props {
  overline?: string;
  title: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A page within a screen. Both Back buttons lead to the page before it. */
export function Step({ overline, title, onBack, footer, children }: Props): ReactElement {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
  return (
    <Screen header={<TopBar onBack={onBack} />} footer={footer}>
      <StepHeading overline={overline} title={title} />
      {children}
    </Screen>
  );
}
