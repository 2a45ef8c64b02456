import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalculator, useDraft } from '../../context/CalculatorContext';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { roiMarks } from '../../domain/scenario';
import { sizes, spacing } from '../../theme';
import { Header } from '../layout/Header';
import { AppText } from '../ui/AppText';
import { LiveFigure } from './LiveFigure';

/** Lies above the title's line, so that a mark can appear without moving anything. */
function MarkedLabel({ width }: { width: number }): ReactNode {
  const { t } = useWords();
  const { floors } = useCalculator();
  const marks = useDraft(({ outcome }) =>
    (outcome ? roiMarks(outcome.figures, floors) : [])
      .map((mark) => `${t(`roi.mark.${mark}`)} · `)
      .join(''),
  );
  return (
    <AppText
      variant="tag"
      color={marks ? 'gold' : 'onDarkSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { width }]}
      testID="roi-label"
    >
      {marks + t('roi.name')}
    </AppText>
  );
}

export function RoiHeader({ children }: { children: ReactNode }): ReactNode {
  const { t, roi } = useWords();
  const { property } = useCalculator();
  const { column } = useFrame();
  const width = column / 3;
  return (
    <Header
      title={t('roi.title')}
      subtitle={property.caseNumber}
      actions={
        <View style={[styles.result, { width }]}>
          <MarkedLabel width={column * 0.8} />
          <LiveFigure
            variant="display"
            color="gold"
            lossColor="lossOnDark"
            room={width}
            pick={(outcome) => outcome.roi}
            format={roi}
            style={styles.value}
            testID="roi"
          />
        </View>
      }
    >
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  result: { paddingTop: spacing.lg },
  label: { position: 'absolute', top: -5, right: 0, textAlign: 'right', maxWidth: sizes.column },
  value: { textAlign: 'right', top: -spacing.xs },
});
