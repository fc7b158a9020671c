import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { StepHeading } from '../../components/exercise/StepHeading';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

interface Props {
  overline: string;
  title: string;
  onBack: () => void;
  action: ReactNode;
  children: ReactNode;
}

export function Question({ overline, title, onBack, action, children }: Props): ReactElement {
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
    <Screen header={<TopBar onBack={onBack} />} footer={action}>
      <StepHeading overline={overline} title={title} />
      {children}
    </Screen>
  );
}
