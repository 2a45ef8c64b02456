import type { ReactNode } from 'react';
import { PropertyEditor } from '../components/edit/PropertyEditor';
import { useRuntime } from '../context/RuntimeContext';
import type { PropertyFacts } from '../domain/model';
import { useProFeature } from '../hooks/useProFeature';
import type { RouteProps } from '../navigation/routes';
import { addProperty } from '../state/propertyActions';

export default function NewPropertyScreen({ navigation }: RouteProps<'NewProperty'>): ReactNode {
  const { notebook } = useRuntime();
  const { offer } = useProFeature('unlimited');

  function save(facts: PropertyFacts, release: () => void): boolean {
    const id = addProperty(notebook, facts);
    if (!id) {
      offer();
      return false;
    }
    release();
    navigation.replace('Detail', { id });
    return true;
  }

  return <PropertyEditor onSave={save} />;
}
