import { useNavigation } from '@react-navigation/native';

/** Returns `openOrganize`, which shows the New Game form, on `fieldId` if it is given. */
export function useOpenOrganize(): (fieldId?: string) => void {
  const navigation = useNavigation();
  return (fieldId) => navigation.navigate('Tabs', { screen: 'Organize', params: { fieldId } }, { pop: true });
}
