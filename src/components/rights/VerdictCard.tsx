import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import type { Right } from '../../domain/model';
import { countUnpriced, judgeRights } from '../../domain/rights';
import { useProFeature } from '../../hooks/useProFeature';
import { findingSentence, verdictWords } from '../../i18n/rightsWording';
import { colors, layout, spacing } from '../../theme';
import { LockedPanel } from '../pro/LockedPanel';
import { AppText } from '../ui/AppText';
import { Card, Divider, Highlight } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { IconTile } from '../ui/IconTile';
import { SwitchRow } from '../ui/SwitchRow';
import { CautionTag, VERDICT_LOOKS } from './SafetyFlag';

type Props = { rights: readonly Right[]; override: boolean; onOverride: (on: boolean) => void };

export function VerdictCard({ rights, override, onOverride }: Props): ReactNode {
  const words = useWords();
  const { t, money } = words;
  const { unlocked, offer } = useProFeature('rights');
  if (!unlocked) {
    return (
      <Card>
        <IconRow icon="shield-checkmark" title={t('rights.verdictTitle')} />
        <LockedPanel label={t('rights.locked')} onPress={offer} />
      </Card>
    );
  }

  const judgement = judgeRights(rights, override);
  const look = VERDICT_LOOKS[judgement.verdict];
  const unpriced = countUnpriced(rights);
  return (
    <Card style={styles.card}>
      <View style={layout.looseRow}>
        <IconTile size={46} {...look} />
        <View style={layout.fill}>
          <AppText variant="capitals" color="secondary">
            {t('rights.verdictTitle')}
          </AppText>
          <View style={layout.wrap}>
            <AppText variant="title" color={look.tone} testID="verdict">
              {verdictWords(t, judgement)}
            </AppText>
            <CautionTag judgement={judgement} />
          </View>
        </View>
      </View>
      {judgement.reasons.length > 0 && (
        <Highlight style={styles.reasons}>
          {judgement.reasons.map((reason, index) => (
            <AppText key={index} variant="small">
              {findingSentence(words, reason)}
            </AppText>
          ))}
        </Highlight>
      )}
      {judgement.cautions.map((caution, index) => (
        <Highlight key={index} style={[layout.pair, styles.caution]}>
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="small" style={layout.fill}>
            {findingSentence(words, caution)}
          </AppText>
        </Highlight>
      ))}
      <View style={layout.spread}>
        <AppText color="secondary">{t('rights.assumedTotal')}</AppText>
        <Figure variant="heading" testID="assumed-total">
          {money(judgement.assumedTotal)}
        </Figure>
      </View>
      {unpriced > 0 && (
        <AppText variant="small" color="review">
          {t('rights.unpriced', { count: unpriced })}
        </AppText>
      )}
      <View>
        <Divider />
        <SwitchRow
          label={t('rights.override')}
          note={t('rights.overrideNote')}
          value={override}
          onChange={onOverride}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  reasons: { gap: spacing.sm, backgroundColor: colors.reviewWash },
  caution: { backgroundColor: colors.dangerWash },
});
