import { useNavigation } from '@react-navigation/native';
import { useNotebookState } from '../context/RuntimeContext';
import { canAddProperty } from '../domain/pro';
import { useProFeature } from './useProFeature';

/** Opens the empty form, or the Pro screen at the free limit. */
export function useAddProperty(): () => void {
  const navigation = useNavigation();
  const { offer } = useProFeature('unlimited');
  const allowed = useNotebookState((state) =>
    canAddProperty(state.entitlement, state.properties.size),
  );
  return allowed ? () => navigation.navigate('NewProperty') : offer;
}
