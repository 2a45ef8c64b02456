import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNotebookState } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { FREE_PROPERTY_LIMIT } from '../../domain/pro';
import { layout, spacing } from '../../theme';
import { RestoreButton } from '../pro/RestoreButton';
import { StoreNotice } from '../pro/StoreNotice';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Meter } from '../ui/Meter';

export function PlanCard(): ReactNode {
  const { t, instant } = useWords();
  const navigation = useNavigation();
  const { isPro, purchasedAt } = useNotebookState((state) => state.entitlement);
  const used = useNotebookState((state) => state.properties.size);
  return (
    <Card style={styles.card}>
      {isPro ? (
        <IconRow
          icon="ribbon"
          tone="pro"
          title={t('settings.pro')}
          note={
            purchasedAt
              ? t('settings.proSince', { date: instant(purchasedAt, 'full') })
              : t('pro.lifetime')
          }
        />
      ) : (
        <>
          <IconRow
            icon="ribbon-outline"
            title={t('settings.free')}
            note={t('settings.freeUse', { used, limit: FREE_PROPERTY_LIMIT })}
          />
          <Meter share={Math.min(1, used / FREE_PROPERTY_LIMIT)} color="action" track="line" />
        </>
      )}
      <StoreNotice />
      <View style={layout.tightStack}>
        {isPro ? (
          <Divider />
        ) : (
          <Button label={t('pro.unlock')} onPress={() => navigation.navigate('Pro')} />
        )}
        <RestoreButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
