import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFrame } from '../../context/FrameContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { RANGES } from '../../domain/limits';
import type { Property } from '../../domain/model';
import { canFailAgain } from '../../domain/rounds';
import { useProFeature } from '../../hooks/useProFeature';
import { shareSummary } from '../../i18n/shareSummary';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';
import { FailedRoundSheet } from './FailedRoundSheet';

export function DetailActions({ property }: { property: Property }): ReactNode {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { narrow } = useFrame();
  const { sharing } = useRuntime();
  const compare = useProFeature('compare');
  const share = useProFeature('share');
  const [sheet, setSheet] = useState<'round' | 'roundLimit' | 'shareFailed' | null>(null);
  const close = (): void => setSheet(null);

  function send(): void {
    sharing.shareText(shareSummary(words, property)).catch(() => setSheet('shareFailed'));
  }

  return (
    <>
      <Button
        icon={narrow ? undefined : 'trending-down'}
        label={t('round.title')}
        onPress={() => setSheet(canFailAgain(property) ? 'round' : 'roundLimit')}
        style={layout.fill}
      />
      <IconButton
        variant="boxed"
        icon="git-compare-outline"
        label={t('compare.title')}
        onPress={
          compare.unlocked
            ? () => navigation.navigate('Compare', { id: property.id })
            : compare.offer
        }
      />
      <IconButton
        variant="boxed"
        icon="share-outline"
        label={t('share.action')}
        onPress={share.unlocked ? send : share.offer}
      />
      {sheet === 'round' && <FailedRoundSheet property={property} onClose={close} />}
      {sheet && sheet !== 'round' && (
        <Sheet title={t(`detail.${sheet}.title`)} onClose={close}>
          <ScrollBody>
            <AppText color="secondary">
              {t(`detail.${sheet}.body`, { max: RANGES.failedRounds.max })}
            </AppText>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
