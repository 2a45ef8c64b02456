import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { TYPICAL_RATES } from '../../domain/typicalRates';
import { layout } from '../../theme';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';

export function TypicalRatesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, inWords } = useWords();
  const { year, acquisition, shortTermGain } = TYPICAL_RATES;
  const prices = { low: inWords(acquisition.lowPrice), high: inWords(acquisition.highPrice) };
  const groups = [
    {
      title: t('roi.field.acqTaxPct'),
      rows: [
        [t('rates.apartmentLow', prices), `${acquisition.low}%`],
        [t('rates.apartmentMiddle', prices), `${acquisition.low}–${acquisition.high}%`],
        [t('rates.apartmentHigh', prices), `${acquisition.high}%`],
        [t('rates.others'), `${acquisition.other}%`],
      ],
    },
    ...shortTermGain.map(({ underMonths, home, other }, index) => ({
      title: t('rates.gainHeld', {
        from: shortTermGain[index - 1]?.underMonths ?? 1,
        to: underMonths - 1,
      }),
      rows: [
        [t('rates.homes'), `${home}%`],
        [t('rates.others'), `${other}%`],
      ],
    })),
  ];
  return (
    <Sheet title={t('rates.title')} onClose={onClose}>
      <ScrollBody>
        {groups.map(({ title, rows }) => (
          <View key={title} style={layout.tightStack}>
            <AppText variant="capitals" color="secondary">
              {title}
            </AppText>
            {rows.map(([label, rate]) => (
              <View key={label} style={layout.row}>
                <AppText style={layout.fill}>{label}</AppText>
                <AppText variant="bodyBold">{rate}</AppText>
              </View>
            ))}
          </View>
        ))}
        <AppText>{t('rates.progressive', { months: shortTermGain[1].underMonths })}</AppText>
        <Divider />
        <Footnote text={t('rates.caveat', { year })} />
      </ScrollBody>
    </Sheet>
  );
}
