import type { ReactNode } from 'react';
import appConfig from '../../app.json';
import { Header } from '../components/layout/Header';
import { LoadProblems } from '../components/layout/LoadProblems';
import { Screen } from '../components/layout/Screen';
import { PlanCard } from '../components/settings/PlanCard';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { SettingRow } from '../components/settings/SettingRow';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { ChipGroup } from '../components/ui/ChipGroup';
import { Footnote } from '../components/ui/Footnote';
import { Group, GroupTitle } from '../components/ui/Group';
import { IconRow } from '../components/ui/IconRow';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useNotebookState, useRuntime } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { RANGES } from '../domain/limits';
import { LANGUAGE_CHOICES } from '../domain/model';
import { currencyLabelRule, decimalRule } from '../forms/fields';
import { changeSettings } from '../state/settingsActions';
import { layout } from '../theme';

export default function SettingsScreen(): ReactNode {
  const { t } = useWords();
  const { notebook } = useRuntime();
  const chosenLanguage = useNotebookState((state) => state.settings.language);
  const defaults = { group: t('settings.defaults'), hint: t('settings.defaultsNote') };
  const taxRule = decimalRule(t, RANGES.taxPct);
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollBody>
        <LoadProblems />
        <PlanCard />
        <ReminderSettings />
        <Group title={defaults.group}>
          <SettingRow
            name="defaultDropRatePct"
            label={t('edit.dropRate')}
            rule={decimalRule(t, RANGES.dropRatePct)}
            {...defaults}
          />
          <SettingRow
            name="defaultAcqTaxPct"
            label={t('roi.field.acqTaxPct')}
            rule={taxRule}
            {...defaults}
          />
          <SettingRow
            name="defaultCgtPct"
            label={t('roi.field.cgtPct')}
            rule={taxRule}
            {...defaults}
          />
        </Group>
        <Footnote text={defaults.hint} />
        <Group title={t('settings.display')}>
          <SettingRow
            name="currencyLabel"
            group={t('settings.display')}
            label={t('settings.currency')}
            hint={t('settings.currencyNote')}
            rule={currencyLabelRule(t)}
          />
        </Group>
        <GroupTitle title={t('settings.language')} />
        <ChipGroup
          label={t('settings.language')}
          options={LANGUAGE_CHOICES}
          value={chosenLanguage}
          labelOf={(language) => t(`settings.languages.${language}`)}
          onChange={(language) => changeSettings(notebook, { language })}
        />
        <GroupTitle title={t('settings.about')} />
        <Card>
          <IconRow
            icon="lock-closed"
            title={t('welcome.privateTitle')}
            note={t('settings.onlyHere')}
          />
          <IconRow
            icon="information-circle"
            title={t('disclaimer.title')}
            note={t('disclaimer.full')}
          />
        </Card>
        <AppText variant="caption" color="secondary" style={layout.centeredText}>
          {t('settings.version', { version: appConfig.expo.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
