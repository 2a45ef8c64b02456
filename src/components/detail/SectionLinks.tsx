import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { checklistProgress } from '../../domain/checklist';
import type { Property } from '../../domain/model';
import { judgeRights } from '../../domain/rights';
import { savedRoi } from '../../domain/scenario';
import { useProFeature } from '../../hooks/useProFeature';
import { layout, spacing, type ColorName } from '../../theme';
import { showsLoss } from '../../utils/numberText';
import { LockedFlag } from '../pro/LockedFlag';
import { RoiMarks } from '../property/RoiMarks';
import { CautionTag, VERDICT_LOOKS } from '../rights/SafetyFlag';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Tappable } from '../ui/Tappable';

type LinkProps = {
  icon: IconName;
  label: string;
  summary: string;
  color?: ColorName;
  tags?: ReactNode;
  /** A control of its own, which takes the chevron's corner. */
  lock?: ReactNode;
  onPress: () => void;
  testID: string;
};

const LONGEST_LARGE_SUMMARY = 8;

function SectionLink({ icon, label, summary, color, tags, lock, ...press }: LinkProps): ReactNode {
  const abreast = !useFrame().narrow;
  return (
    <Card style={[styles.card, abreast ? layout.fill : styles.wide]}>
      <Tappable style={[styles.link, !abreast && layout.looseRow]} {...press}>
        <IconTile icon={icon} size={32} />
        <View style={[layout.shrink, styles.words]}>
          <AppText
            variant={summary.length > LONGEST_LARGE_SUMMARY ? 'strong' : 'heading'}
            color={color}
          >
            {summary}
          </AppText>
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          {tags}
        </View>
        {!lock && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </View>
        )}
      </Tappable>
      {!!lock && <View style={styles.lock}>{lock}</View>}
    </Card>
  );
}

export function SectionLinks({ property }: { property: Property }): ReactNode {
  const { t, roi } = useWords();
  const navigation = useNavigation();
  const rights = useProFeature('rights');
  const { id } = property;
  const judgement = judgeRights(property.rights, property.safetyOverride);
  const saved = savedRoi(property);
  const verdict = rights.unlocked
    ? {
        summary: t(`rights.verdict.${judgement.verdict}`),
        label: t(judgement.userMarked ? 'detail.rightsUserMarked' : 'detail.rights'),
        color: VERDICT_LOOKS[judgement.verdict].tone,
        tags: <CautionTag judgement={judgement} />,
      }
    : {
        label: t('detail.rights'),
        summary: t('detail.rightsCount', { count: property.rights.length }),
        lock: <LockedFlag onPress={rights.offer} />,
      };

  return (
    <View style={styles.links}>
      <SectionLink
        icon="shield-checkmark"
        onPress={() => navigation.navigate('Rights', { id })}
        testID="open-rights"
        {...verdict}
      />
      <SectionLink
        icon="checkbox"
        label={t('detail.checklist')}
        summary={t('checklist.progress', checklistProgress(property.checklist))}
        onPress={() => navigation.navigate('Checklist', { id })}
        testID="open-checklist"
      />
      <SectionLink
        icon="trending-up"
        label={t('roi.name')}
        summary={saved ? roi(saved.roi) : t('detail.calculate')}
        color={showsLoss(saved?.roi) ? 'danger' : undefined}
        tags={<RoiMarks saved={saved} />}
        onPress={() => navigation.navigate('Roi', { id })}
        testID="open-roi"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  wide: { width: '100%' },
  link: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  words: { alignItems: 'flex-start', gap: 2 },
  chevron: { position: 'absolute', top: 20, right: spacing.md },
  lock: { position: 'absolute', top: 6, right: spacing.xs, paddingVertical: 10 },
});
