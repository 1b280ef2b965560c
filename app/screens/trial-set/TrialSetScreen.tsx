import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function TrialSetScreen({ route }: ScreenProps<'TrialSet'>): ReactNode {
  return (
    <Screen>
      <Header title={route.name} />
    </Screen>
  );
}
