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

type Props = { width: number; arrangement: 'tiles' | 'rows' };
type ResultName = 'equity' | 'gross' | 'cgt' | 'net' | 'annualized';

const ANNUALIZED_WIDTH = 82;
const FIGURE_SHARE_OF_ROW = 0.6;

/** Every width is fixed, so no figure can change this block's height under a finger. */
export function Results({ width, arrangement }: Props): ReactNode {
  const { t, money, annualized } = useWords();
  const { unlocked, offer } = useProFeature('roi');
  const inRows = arrangement === 'rows';
  const half = (width - spacing.sm) / 2 - TILE_INSET;
  const third = (width - TILE_INSET - ANNUALIZED_WIDTH) / 2 - spacing.sm;
  const Tile = inRows ? View : GlassTile;
  const abreast = inRows ? layout.tightStack : layout.pair;

  function result(name: ResultName, tileWidth: number, locked = false): ReactNode {
    const format = name === 'annualized' ? annualized : money;
    const room = inRows ? width * FIGURE_SHARE_OF_ROW : tileWidth;
    return (
      <View accessible={!locked} style={inRows ? layout.row : { width: room }}>
        <View style={[styles.name, inRows && layout.fill]}>
          <AppText variant="caption" color="onDarkSecondary" style={layout.shrink}>
            {t(`roi.result.${name}`)}
          </AppText>
          {locked && <Icon name="lock-closed" size={11} color="gold" />}
        </View>
        <View style={[{ width: room }, inRows && styles.atEnd]}>
          {locked ? (
            <Smudge width={Math.min(96, tileWidth * 0.8)} color="onDark" />
          ) : (
            <LiveFigure
              variant="bodyBold"
              color="onDark"
              lossColor="lossOnDark"
              room={room}
              pick={(outcome) => outcome[name]}
              format={format}
              testID={`result-${name}`}
            />
          )}
        </View>
      </View>
    );
  }

  const afterTax = (
    <Tile style={abreast}>
      {result('cgt', third, !unlocked)}
      {result('net', third, !unlocked)}
      {result('annualized', ANNUALIZED_WIDTH, !unlocked)}
    </Tile>
  );
  return (
    <View style={inRows ? layout.tightStack : styles.tiles}>
      <View style={abreast}>
        <Tile>{result('equity', half)}</Tile>
        <Tile>{result('gross', half)}</Tile>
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
  tiles: { gap: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  atEnd: { alignItems: 'flex-end' },
});
