import { useState, type ReactNode } from 'react';
import { useNotebookState, useRuntime } from '../../context/RuntimeContext';
import type { Settings } from '../../domain/model';
import type { FieldRule } from '../../forms/fields';
import { changeSettings } from '../../state/settingsActions';
import { OneFieldSheet } from '../fields/OneFieldSheet';
import { PercentField } from '../fields/PercentField';
import { TextField } from '../fields/TextField';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';

type TypedSetting = 'defaultDropRatePct' | 'defaultAcqTaxPct' | 'defaultCgtPct' | 'currencyLabel';
type Props<Name extends TypedSetting> = {
  name: Name;
  group: string;
  label: string;
  hint: string;
  rule: FieldRule<Settings[Name]>;
};

export function SettingRow<Name extends TypedSetting>({
  name,
  group,
  ...field
}: Props<Name>): ReactNode {
  const { notebook } = useRuntime();
  const value = useNotebookState((state) => state.settings[name]);
  const [editing, setEditing] = useState(false);
  const isRate = typeof value === 'number';
  return (
    <>
      <MenuRow label={field.label} onPress={() => setEditing(true)}>
        <AppText color="secondary">{isRate ? `${value}%` : value}</AppText>
        <Icon name="chevron-forward" size={16} color="secondary" />
      </MenuRow>
      {editing && (
        <OneFieldSheet
          {...field}
          title={group}
          Input={isRate ? PercentField : TextField}
          start={String(value)}
          onSave={(entered) => changeSettings(notebook, { [name]: entered })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
