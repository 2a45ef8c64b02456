import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../context/FrameContext';
import { useWords } from '../../context/WordsContext';
import { RANGES } from '../../domain/limits';
import type { PropertyFacts } from '../../domain/model';
import {
  draftRound,
  earlierNotice,
  previewPrice,
  type PropertyDraft,
} from '../../forms/propertyForm';
import type { Form } from '../../hooks/useForm';
import { layout, spacing } from '../../theme';
import { AmountField } from '../fields/AmountField';
import { CountField } from '../fields/CountField';
import { PercentField } from '../fields/PercentField';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card, Highlight } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconRow } from '../ui/IconRow';

export function PriceSection({ form }: { form: Form<PropertyDraft, PropertyFacts> }): ReactNode {
  const { t, money, discount } = useWords();
  const frame = useFrame();
  const { draft } = form;
  const round = draftRound(t, draft);
  const preview = previewPrice(t, draft);
  const earlier = earlierNotice(t, draft);
  const setNotice = (at: number, text: string): void =>
    form.change({ notices: { ...draft.notices, [at]: text } });

  return (
    <Card>
      <IconRow icon="pricetag" title={t('edit.price')} />
      <AmountField label={t('edit.appraisedValue')} {...form.field('appraisedValue')} />
      <AmountField
        label={t('edit.initialMinBid')}
        hint={draft.initialMinBid === null ? t('edit.followsAppraisal') : undefined}
        {...form.field('initialMinBid')}
        value={draft.initialMinBid ?? draft.appraisedValue}
      />
      <View style={layout.pair}>
        <PercentField
          label={t('edit.dropRate')}
          hint={t('edit.dropRateHint')}
          style={layout.fill}
          {...form.field('dropRatePct')}
        />
        <CountField
          label={t('edit.failedRounds')}
          range={RANGES.failedRounds}
          style={layout.fill}
          {...form.field('failedRounds')}
        />
      </View>
      <Highlight testID="price-preview">
        <AppText variant="caption" color="secondary">
          {preview
            ? t('edit.minBidNowFrom', { source: t(`price.source.${preview.source}`) })
            : t('edit.minBidNow')}
        </AppText>
        <View style={layout.spread}>
          <Figure variant="heading" room={frame.card - 2 * spacing.md}>
            {money(preview?.minBid)}
          </Figure>
          {preview && (
            <AppText variant="label" color="action">
              {discount(preview.minBid, preview.appraisedValue)}
            </AppText>
          )}
        </View>
      </Highlight>
      {earlier && (
        <Banner
          text={
            earlier.error
              ? t('edit.earlierNoticeRefused', { round: earlier.round, error: earlier.error })
              : t('edit.earlierNoticeGoverns', { round: earlier.round })
          }
          action={{ label: t('price.clearNotice'), onPress: () => setNotice(earlier.round, '') }}
        />
      )}
      {round !== undefined && (
        <AmountField
          label={t('price.notice')}
          placeholder={t('price.noticePlaceholder')}
          {...form.bind('notice', draft.notices[round] ?? '', (text) => setNotice(round, text))}
        />
      )}
    </Card>
  );
}
