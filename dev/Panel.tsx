import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../src/components/ui/AppText';
import { Button } from '../src/components/ui/Button';
import { Card } from '../src/components/ui/Card';
import { ChipGroup } from '../src/components/ui/ChipGroup';
import { Icon } from '../src/components/ui/Icon';
import { MenuRow } from '../src/components/ui/MenuRow';
import { SwitchRow } from '../src/components/ui/SwitchRow';
import { localDay } from '../src/domain/days';
import { chooseLanguage } from '../src/i18n';
import { PAGE_PREFIX } from '../src/storage/keys';
import { layout } from '../src/theme';
import { sampleNotebook } from './sampleNotebook';
import { schedulerStandIn } from './services';
import { STORE_MODES } from './standIns/billing';
import { storedEntries } from './storedEntries';
import { switches } from './switches';

const PERMISSIONS = ['unasked', 'granted', 'denied'] as const;

async function loadSample(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(PAGE_PREFIX)).map((key) => AsyncStorage.removeItem(key)),
  );
  const properties = sampleNotebook(localDay(new Date()), chooseLanguage('device', getLocales()));
  await AsyncStorage.multiSet(storedEntries({ properties }));
}

async function reset(): Promise<void> {
  switches.setState(switches.getInitialState());
  await AsyncStorage.clear();
}

function ReminderSwitches(): ReactNode {
  const { permission, schedulingFails, pending } = useStore(switches);
  return (
    <Card>
      <AppText variant="capitals" color="secondary">
        Notifications · {pending.length} pending
      </AppText>
      <ChipGroup
        label="Permission"
        options={PERMISSIONS}
        value={permission}
        labelOf={String}
        onChange={(chosen) => switches.setState({ permission: chosen })}
      />
      <View>
        <SwitchRow
          label="Fail scheduling"
          value={schedulingFails}
          onChange={(on) => switches.setState({ schedulingFails: on })}
        />
        {pending.map(({ id, propertyId, fireAt, title, body }) => (
          <MenuRow
            key={id}
            label={title}
            note={`${new Date(fireAt).toLocaleString('sv')}\n${body}`}
            onPress={() => schedulerStandIn.tap(propertyId)}
            testID="pending-reminder"
          >
            <Icon name="open-outline" color="secondary" />
          </MenuRow>
        ))}
      </View>
    </Card>
  );
}

export function Panel({ relaunch }: { relaunch: () => void }): ReactNode {
  const { writesFail, storeMode } = useStore(switches);
  return (
    <>
      <Card>
        <AppText variant="capitals" color="secondary">
          Notebook
        </AppText>
        <View style={layout.wrap}>
          <Button
            variant="pill"
            label="Load sample notebook"
            onPress={() => loadSample().then(relaunch)}
          />
          <Button variant="pill" label="Reset everything" onPress={() => reset().then(relaunch)} />
          <Button variant="pill" label="Relaunch" onPress={relaunch} />
        </View>
        <SwitchRow
          label="Fail the next writes"
          value={writesFail}
          onChange={(on) => switches.setState({ writesFail: on })}
        />
      </Card>
      <Card>
        <AppText variant="capitals" color="secondary">
          Store
        </AppText>
        <ChipGroup
          label="Store"
          options={STORE_MODES}
          value={storeMode}
          labelOf={String}
          onChange={(chosen) => switches.setState({ storeMode: chosen })}
        />
        <AppText variant="caption" color="secondary">
          The app sees a refund or a new permission at launch and on returning to it.
        </AppText>
      </Card>
      {Platform.OS === 'web' && <ReminderSwitches />}
    </>
  );
}
