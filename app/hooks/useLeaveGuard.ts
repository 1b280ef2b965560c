import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isActive`, every way of leaving the screen first awaits `confirmLeave`. */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });
}
