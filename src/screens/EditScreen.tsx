import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PropertyEditor } from '../components/edit/PropertyEditor';
import { useRuntime } from '../context/RuntimeContext';
import type { PropertyFacts } from '../domain/model';
import { withProperty, type PropertyProps } from '../navigation/withProperty';
import { editProperty } from '../state/propertyActions';

export default withProperty(function EditScreen({ property }: PropertyProps): ReactNode {
  const navigation = useNavigation();
  const { notebook } = useRuntime();

  function save(facts: PropertyFacts, release: () => void): void {
    editProperty(notebook, property.id, facts);
    release();
    navigation.goBack();
  }

  return <PropertyEditor saved={property} onSave={save} />;
});
