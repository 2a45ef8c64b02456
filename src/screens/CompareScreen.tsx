import { useState, type ReactNode } from 'react';
import { ComparePicker } from '../components/compare/ComparePicker';
import { CompareTable } from '../components/compare/CompareTable';
import { Header } from '../components/layout/Header';
import { MessageScreen } from '../components/layout/MessageScreen';
import { Screen } from '../components/layout/Screen';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useNotebookState } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { columnOf, COMPARED } from '../domain/comparison';
import { useAddProperty } from '../hooks/useAddProperty';
import { useProFeature } from '../hooks/useProFeature';
import type { RouteProps } from '../navigation/routes';
import { layout } from '../theme';

export default function CompareScreen({ route }: RouteProps<'Compare'>): ReactNode {
  const { t } = useWords();
  const add = useAddProperty();
  const { unlocked, offer } = useProFeature('compare');
  const properties = useNotebookState((state) => state.properties);
  const enough = properties.size >= COMPARED.min;
  const [ids, setIds] = useState<readonly string[]>(route.params?.id ? [route.params.id] : []);
  const [picking, setPicking] = useState(unlocked && enough);
  const title = t('compare.title');

  if (!unlocked) {
    return (
      <MessageScreen
        heading={title}
        icon="lock-closed"
        title={t('pro.feature.compare.title')}
        body={t('pro.tried.compare')}
        action={{ label: t('pro.unlock'), onPress: offer }}
      />
    );
  }
  if (!enough) {
    return (
      <MessageScreen
        heading={title}
        icon="git-compare"
        title={t('compare.tooFewTitle')}
        body={t('compare.tooFewBody')}
        action={{ label: t('list.add'), icon: 'add', onPress: add }}
      />
    );
  }

  const columns = ids.flatMap((id) => properties.get(id) ?? []).map(columnOf);
  const ready = columns.length >= COMPARED.min;

  function finishPicking(chosen: readonly string[]): void {
    setIds(chosen);
    setPicking(false);
  }

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={ready && t('compare.subtitle', { chosen: columns.length })}
        />
      }
      footer={
        <Button
          variant={ready ? 'secondary' : 'primary'}
          label={t(ready ? 'compare.change' : 'compare.choose')}
          onPress={() => setPicking(true)}
          style={layout.fill}
        />
      }
    >
      <ScrollBody style={!ready && layout.centered}>
        {ready ? (
          <CompareTable columns={columns} />
        ) : (
          <EmptyState icon="git-compare" title={t('compare.emptyTitle', COMPARED)} />
        )}
        {ready && columns.some(({ saved }) => !saved) && (
          <AppText variant="caption" color="secondary">
            {t('compare.minimumUsed')}
          </AppText>
        )}
      </ScrollBody>
      {picking && (
        <ComparePicker start={columns.map(({ property }) => property.id)} onDone={finishPicking} />
      )}
    </Screen>
  );
}
