import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DetailActions } from '../components/detail/DetailActions';
import { KeyFigures } from '../components/detail/KeyFigures';
import { PriceStepsCard } from '../components/detail/PriceStepsCard';
import { SectionLinks } from '../components/detail/SectionLinks';
import { Header } from '../components/layout/Header';
import { DarkCard } from '../components/layout/HeaderPanel';
import { Screen } from '../components/layout/Screen';
import { DeletePropertySheet } from '../components/property/DeletePropertySheet';
import { StarButton } from '../components/property/StarButton';
import { UncoveredRights } from '../components/property/UncoveredRights';
import { NextReminder } from '../components/reminders/NextReminder';
import { ReminderTrouble } from '../components/reminders/ReminderTrouble';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { IconButton } from '../components/ui/IconButton';
import { IconRow } from '../components/ui/IconRow';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useFrame } from '../context/FrameContext';
import { useWords } from '../context/WordsContext';
import { withProperty, type PropertyProps } from '../navigation/withProperty';

const LONGEST_PINNED_ADDRESS = 70;

export default withProperty(function DetailScreen({ property }: PropertyProps): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const frame = useFrame();
  const [deleting, setDeleting] = useState(false);
  const pinned = !frame.short && property.address.length <= LONGEST_PINNED_ADDRESS;

  return (
    <Screen
      header={
        <Header
          title={property.caseNumber}
          subtitle={property.venue}
          actions={
            <>
              <StarButton property={property} variant="glass" />
              <IconButton
                variant="glass"
                icon="create-outline"
                label={t('edit.title')}
                onPress={() => navigation.navigate('Edit', { id: property.id })}
              />
            </>
          }
        >
          {pinned && <KeyFigures property={property} width={frame.column} />}
        </Header>
      }
      footer={<DetailActions property={property} />}
    >
      <ScrollBody>
        {!pinned && (
          <DarkCard>
            <KeyFigures property={property} width={frame.card} />
          </DarkCard>
        )}
        <ReminderTrouble />
        <SectionLinks property={property} />
        <UncoveredRights property={property} />
        <PriceStepsCard property={property} />
        {!!property.memo && (
          <Card>
            <IconRow icon="document-text" title={t('edit.memo')} />
            <AppText selectable>{property.memo}</AppText>
          </Card>
        )}
        <NextReminder property={property} />
        <Button
          variant="quiet"
          color="danger"
          icon="trash-outline"
          label={t('detail.delete')}
          onPress={() => setDeleting(true)}
        />
      </ScrollBody>
      {deleting && (
        <DeletePropertySheet
          property={property}
          onDeleted={navigation.goBack}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
});
