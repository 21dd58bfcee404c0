import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';

export type TabName = 'home' | 'timeframes' | 'timeStop' | 'appearance' | 'settings';
export type TabRoutes = Record<TabName, undefined>;

export function useOpenTab(): (name: TabName) => void {
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  return (name) => navigation.navigate(name);
}
