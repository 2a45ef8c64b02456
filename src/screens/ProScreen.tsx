import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../components/layout/Screen';
import { BuyButton } from '../components/pro/BuyButton';
import { ProHeader } from '../components/pro/ProHeader';
import { RestoreButton } from '../components/pro/RestoreButton';
import { StoreNotice } from '../components/pro/StoreNotice';
import { AppText } from '../components/ui/AppText';
import { Card } from '../components/ui/Card';
import { Figure } from '../components/ui/Figure';
import type { IconName } from '../components/ui/Icon';
import { IconRow } from '../components/ui/IconRow';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useNotebookState, useRuntime } from '../context/RuntimeContext';
import { useWords } from '../context/WordsContext';
import { PRO_FEATURES, type ProFeature } from '../domain/pro';
import { DASH } from '../i18n/formats';
import type { RouteProps } from '../navigation/routes';
import { colors, layout } from '../theme';

const ICONS: Record<ProFeature, IconName> = {
  unlimited: 'infinite',
  rights: 'shield-checkmark',
  roi: 'trending-up',
  compare: 'git-compare',
  share: 'share-social',
};

export default function ProScreen({ navigation, route }: RouteProps<'Pro'>): ReactNode {
  const { t } = useWords();
  const { purchases } = useRuntime();
  const price = useStore(purchases.store, (state) => state.price);
  const isPro = useNotebookState((state) => state.entitlement.isPro);
  const focused = useIsFocused();

  useEffect(() => void purchases.loadPrice(), [purchases]);
  useEffect(() => {
    if (isPro && focused) navigation.goBack();
  }, [isPro, focused, navigation]);

  return (
    <Screen
      header={<ProHeader tried={route.params?.feature} />}
      footer={
        <View style={[layout.fill, layout.tightStack]}>
          <StoreNotice />
          <BuyButton />
          <RestoreButton />
        </View>
      }
    >
      <ScrollBody>
        <Card>
          {PRO_FEATURES.map((feature) => (
            <IconRow
              key={feature}
              icon={ICONS[feature]}
              title={t(`pro.feature.${feature}.title`)}
              note={t(`pro.feature.${feature}.note`)}
            />
          ))}
        </Card>
        <Card style={[layout.row, styles.plan]}>
          <View style={layout.fill}>
            <AppText variant="strong">{t('pro.lifetime')}</AppText>
            <AppText variant="small" color="secondary">
              {t('pro.onePayment')}
            </AppText>
          </View>
          <Figure variant="title" testID="store-price">
            {price ?? DASH}
          </Figure>
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ plan: { borderWidth: 2, borderColor: colors.gold } });
