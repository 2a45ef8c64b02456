import { useNavigation } from '@react-navigation/native';
import { useNotebookState } from '../context/RuntimeContext';
import { isUnlocked, type ProFeature } from '../domain/pro';

export function useProFeature(feature: ProFeature): { unlocked: boolean; offer: () => void } {
  const navigation = useNavigation();
  const unlocked = useNotebookState((state) => isUnlocked(state.entitlement, feature));
  return { unlocked, offer: () => navigation.navigate('Pro', { feature }) };
}
