import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { useProFeature } from '../../hooks/useProFeature';
import { layout, spacing } from '../../theme';
import { Smudge } from '../pro/Smudge';
import { AppText } from '../ui/AppText';
import { GlassTile, TILE_INSET } from '../ui/GlassTile';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { LiveFigure } from './LiveFigure';

type ResultProps = {
  name: 'equity' | 'gross' | 'cgt' | 'net' | 'annualized';
  width: number;
  locked?: boolean;
};

const ANNUALIZED_WIDTH = 78;

function Result({ name, width, locked }: ResultProps): ReactNode {
  const { t, money, annualized } = useWords();
  const format = name === 'annualized' ? annualized : money;
  return (
    <View accessible={!locked} style={{ width }}>
      <View style={styles.name}>
        <AppText variant="caption" color="onDarkSecondary" style={layout.shrink}>
          {t(`roi.result.${name}`)}
        </AppText>
        {locked && <Icon name="lock-closed" size={11} color="gold" />}
      </View>
      {locked ? (
        <Smudge width={Math.min(96, width * 0.8)} color="onDark" />
      ) : (
        <LiveFigure
          variant="bodyBold"
          color="onDark"
          lossColor="lossOnDark"
          room={width}
          show={(outcome) => format(outcome[name])}
          testID={`result-${name}`}
        />
      )}
    </View>
  );
}

/** Every width is fixed, so no figure can change this block's height under a finger. */
export function Results({ width }: { width: number }): ReactNode {
  const { t } = useWords();
  const { unlocked, offer } = useProFeature('roi');
  const half = (width - spacing.sm) / 2 - TILE_INSET;
  const third = (width - TILE_INSET - ANNUALIZED_WIDTH) / 2 - spacing.sm;
  const afterTax = (
    <GlassTile style={layout.pair}>
      <Result name="cgt" width={third} locked={!unlocked} />
      <Result name="net" width={third} locked={!unlocked} />
      <Result name="annualized" width={ANNUALIZED_WIDTH} locked={!unlocked} />
    </GlassTile>
  );
  return (
    <View style={styles.results}>
      <View style={layout.pair}>
        <GlassTile>
          <Result name="equity" width={half} />
        </GlassTile>
        <GlassTile>
          <Result name="gross" width={half} />
        </GlassTile>
      </View>
      {unlocked ? (
        afterTax
      ) : (
        <Tappable aria-label={t('roi.lockedResults')} onPress={offer}>
          {afterTax}
        </Tappable>
      )}
      <AppText variant="caption" color="onDarkSecondary">
        {t('disclaimer.short')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
