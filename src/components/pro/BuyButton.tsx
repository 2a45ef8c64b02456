import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import { Button } from '../ui/Button';

/** Nothing is sold without the store's own price, so until then it asks the store again. */
export function BuyButton(): ReactNode {
  const { t } = useWords();
  const { purchases } = useRuntime();
  const { price, loadingPrice, busy } = useStore(purchases.store);
  if (price)
    return (
      <Button
        label={t('pro.buy', { price })}
        busy={busy === 'buy'}
        disabled={!!busy}
        onPress={purchases.buy}
      />
    );
  return (
    <Button
      label={t(loadingPrice ? 'pro.askingPrice' : 'common.retry')}
      busy={loadingPrice}
      disabled={loadingPrice || !!busy}
      onPress={purchases.loadPrice}
    />
  );
}
