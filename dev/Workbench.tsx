import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import App from '../App';
import { ScrollBody } from '../src/components/ui/ScrollBody';
import { layout } from '../src/theme';
import { DevWindow } from './DevWindow';
import { Panel } from './Panel';
import { devServices } from './services';
import { ShareSheetStandIn } from './standIns/sharing';
import { restoreSwitches } from './switches';

// The same width at which public/index.html shrinks the page to a phone.
const WIDE = 900;

/** The app with its panel: beside it on a wide window, otherwise on F2 or a three-finger tap. */
export function Workbench(): ReactNode {
  const wide = useWindowDimensions().width >= WIDE && Platform.OS === 'web';
  const [launches, setLaunches] = useState(0);
  const [asked, setAsked] = useState(false);

  useEffect(() => void restoreSwitches().then(() => setLaunches(1)), []);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'F2' && setAsked(true));
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, []);

  const panel = <Panel relaunch={() => setLaunches((count) => count + 1)} />;
  return (
    <View
      style={layout.fill}
      onTouchStart={({ nativeEvent }) => nativeEvent.touches.length === 3 && setAsked(true)}
    >
      <View id="phone" style={layout.fill}>
        {launches > 0 && <App key={launches} services={devServices} />}
      </View>
      {wide && (
        <View role="complementary" style={styles.beside}>
          <ScrollBody>{panel}</ScrollBody>
        </View>
      )}
      {!wide && asked && (
        <DevWindow title="Dev panel" onClose={() => setAsked(false)}>
          {panel}
        </DevWindow>
      )}
      <ShareSheetStandIn />
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { position: 'absolute', left: '100%', width: 380, height: '100%' },
});
