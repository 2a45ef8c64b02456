import type { ComponentType, ReactNode } from 'react';
import { MessageScreen } from '../components/layout/MessageScreen';
import { useNotebookState } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import type { Property } from '../domain/model';

export type PropertyProps = { property: Property };

type Props = { route: { params: { id: string } } };

/** Makes a route of a screen about one property, and says so when that property is gone. */
export function withProperty(Content: ComponentType<PropertyProps>): (props: Props) => ReactNode {
  return function PropertyRoute({ route }: Props): ReactNode {
    const { t } = useWords();
    const property = useNotebookState((state) => state.properties.get(route.params.id));
    if (property) return <Content key={property.id} property={property} />;
    return (
      <MessageScreen
        heading={t('common.appName')}
        icon="help-circle-outline"
        title={t('detail.goneTitle')}
        body={t('detail.goneBody')}
      />
    );
  };
}
