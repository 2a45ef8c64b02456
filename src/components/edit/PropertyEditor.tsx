import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { isCaseKnown } from '../../domain/listing';
import type { Property, PropertyFacts } from '../../domain/model';
import { propertyDraft, readProperty } from '../../forms/propertyForm';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { layout } from '../../theme';
import { PercentField } from '../fields/PercentField';
import { SaleDateFields } from '../fields/SaleDateFields';
import { TextField } from '../fields/TextField';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { ScrollBody } from '../ui/ScrollBody';
import { PriceSection } from './PriceSection';
import { TypeTiles } from './TypeTiles';

type Props = {
  saved?: Property;
  /** Calls `release` before it leaves the screen. Returns false if the form stays open. */
  onSave: (facts: PropertyFacts, release: () => void) => boolean | void;
};

export function PropertyEditor({ saved, onSave }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const settings = useNotebookState((state) => state.settings);
  const form = useForm(
    () => propertyDraft(saved, settings),
    (draft) => readProperty(t, draft),
  );
  const guard = useLeaveGuard(form.dirty);
  const known = useNotebookState((state) =>
    isCaseKnown(state.properties.values(), form.draft, saved?.id),
  );

  return (
    <Screen
      header={<Header leave="close" title={t(saved ? 'edit.title' : 'edit.newTitle')} />}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={navigation.goBack}
            style={styles.cancel}
          />
          <Button
            label={t('common.save')}
            onPress={() => form.submit((facts) => onSave(facts, guard.release))}
            style={layout.fill}
          />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <IconRow icon="home" title={t('edit.property')} />
          <TypeTiles value={form.draft.type} onChange={(type) => form.change({ type })} />
          <TextField
            label={t('edit.caseNumber')}
            placeholder={t('edit.caseNumberPlaceholder')}
            autoCapitalize="none"
            {...form.field('caseNumber')}
          />
          <TextField
            label={t('edit.address')}
            placeholder={t('edit.addressPlaceholder')}
            {...form.field('address')}
          />
        </Card>
        <PriceSection form={form} />
        <Card>
          <IconRow icon="calendar" title={t('edit.sale')} />
          <SaleDateFields
            label={t('sale.date')}
            day={form.field('saleDay')}
            time={form.field('saleTime')}
          />
          <TextField label={t('edit.venue')} {...form.field('venue')} />
          {known && <Banner text={t('edit.duplicate')} />}
          <PercentField
            label={t('edit.depositRate')}
            hint={t('edit.depositRateHint')}
            {...form.field('depositRatePct')}
          />
          <TextField
            label={t('edit.memo')}
            placeholder={t('edit.memoPlaceholder')}
            multiline
            {...form.field('memo')}
          />
        </Card>
      </ScrollBody>
      {guard.prompt}
    </Screen>
  );
}

const styles = StyleSheet.create({ cancel: { minWidth: '30%' } });
