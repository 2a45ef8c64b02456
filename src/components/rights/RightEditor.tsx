import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { RIGHT_KINDS, RIGHT_STATUSES, type Property, type Right } from '../../domain/model';
import { baseRightOf } from '../../domain/rights';
import { draftStatus, readRight, rightDraft } from '../../forms/rightForm';
import { useForm } from '../../hooks/useForm';
import { rightName } from '../../i18n/rightsWording';
import { addRight, deleteRight, editRight, type RightFacts } from '../../state/rightActions';
import { layout } from '../../theme';
import { AmountField } from '../fields/AmountField';
import { DateField } from '../fields/DateField';
import { TextField } from '../fields/TextField';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { EditorSheet } from '../ui/EditorSheet';
import { FieldNote } from '../ui/FieldNote';
import { SwitchRow } from '../ui/SwitchRow';

type Props = { property: Property; right?: Right; onClose: () => void };

export function RightEditor({ property, right, onClose }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { notebook } = useRuntime();
  const base = baseRightOf(property.rights);
  const form = useForm(
    () => rightDraft(right),
    (draft) => readRight(t, draft, base),
  );
  const { draft } = form;
  const status = draftStatus(t, draft, base);

  function save(facts: RightFacts): void {
    if (right) editRight(notebook, { ...right, ...facts });
    else addRight(notebook, property.id, facts);
    onClose();
  }

  return (
    <EditorSheet
      title={t(right ? 'rights.edit' : 'rights.add')}
      dirty={form.dirty}
      onSave={() => form.submit(save)}
      onClose={onClose}
      removal={
        right && {
          title: t('rights.deleteTitle'),
          body: t('rights.deleteBody', { right: rightName(words, right) }),
          remove: () => deleteRight(notebook, right),
        }
      }
    >
      <ChipGroup
        label={t('rights.kindLabel')}
        options={RIGHT_KINDS}
        value={draft.kind}
        labelOf={(kind) => t(`rights.kind.${kind}`)}
        onChange={(kind) => form.change({ kind })}
      />
      <TextField label={t('rights.holder')} {...form.field('holder')} />
      <DateField
        label={t('rights.registeredOn')}
        hint={draft.kind === 'lease' ? t('rights.leaseDateHint') : undefined}
        {...form.field('registeredOn')}
      />
      <AmountField label={t('rights.amount')} {...form.field('amount')} />
      <View style={layout.tightStack}>
        <AppText variant="label" color="secondary">
          {t('rights.statusLabel')}
        </AppText>
        <ChipGroup
          label={t('rights.statusLabel')}
          options={RIGHT_STATUSES}
          value={status}
          labelOf={(each) => t(`rights.status.${each}`)}
          onChange={(chosen) => form.change({ status: chosen })}
        />
        <FieldNote hint={t(`rights.statusHint.${status}`)} />
      </View>
      <SwitchRow
        label={t('rights.base')}
        note={
          base && base.id !== right?.id
            ? t('rights.replacesBase', { right: rightName(words, base) })
            : t('rights.baseNote')
        }
        value={draft.isBaseRight}
        onChange={(isBaseRight) => form.change({ isBaseRight })}
      />
    </EditorSheet>
  );
}
