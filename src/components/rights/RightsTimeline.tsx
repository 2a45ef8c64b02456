import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useWords } from '../../context/WordsContext';
import type { Right } from '../../domain/model';
import { suggestedBase } from '../../domain/rights';
import { rightName } from '../../i18n/rightsWording';
import { editRight } from '../../state/rightActions';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { RightRow } from './RightRow';

type Props = { rights: readonly Right[]; onEdit: (right: Right) => void };

export function RightsTimeline({ rights, onEdit }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { notebook } = useRuntime();
  const suggested = suggestedBase(rights);
  return (
    <Card>
      <IconRow icon="layers" title={t('rights.timeline')} note={t('rights.timelineNote')} />
      <View>
        {rights.map((right, index) => (
          <RightRow
            key={right.id}
            right={right}
            last={index === rights.length - 1}
            onEdit={onEdit}
          />
        ))}
        {rights.length === 0 && <AppText color="secondary">{t('rights.empty')}</AppText>}
      </View>
      {suggested && (
        <Banner
          tone="action"
          text={t('rights.suggestBase', { right: rightName(words, suggested) })}
          action={{
            label: t('rights.markBase'),
            onPress: () => editRight(notebook, { ...suggested, isBaseRight: true }),
          }}
        />
      )}
    </Card>
  );
}
