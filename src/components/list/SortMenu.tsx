import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { SORT_ORDERS, type SortOrder } from '../../domain/listing';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { MenuRow } from '../ui/MenuRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Sheet } from '../ui/Sheet';

type Props = { order: SortOrder; onChange: (order: SortOrder) => void };

export function SortMenu({ order, onChange }: Props): ReactNode {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const name = t(`sort.${order}.name`);

  function choose(chosen: SortOrder): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Button
        variant="link"
        icon="swap-vertical"
        label={name}
        aria-label={t('sort.current', { name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('sort.title')} onClose={() => setOpen(false)}>
          <ScrollBody>
            <View role="radiogroup" aria-label={t('sort.title')}>
              {SORT_ORDERS.map((each) => (
                <MenuRow
                  key={each}
                  role="radio"
                  aria-checked={each === order}
                  label={t(`sort.${each}.name`)}
                  note={t(`sort.${each}.note`)}
                  onPress={() => choose(each)}
                >
                  <CheckMark checked={each === order} />
                </MenuRow>
              ))}
            </View>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}
