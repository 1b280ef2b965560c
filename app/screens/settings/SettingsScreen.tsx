import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ route }: ScreenProps<'Settings'>): ReactNode {
  return (
    <Screen>
      <Header title={route.name} />
    </Screen>
  );
}
