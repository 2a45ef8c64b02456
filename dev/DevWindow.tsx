import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { AppText } from '../src/components/ui/AppText';
import { Button } from '../src/components/ui/Button';
import { ScrollBody } from '../src/components/ui/ScrollBody';
import { colors, layout, sizes } from '../src/theme';

type Props = { title: string; onClose: () => void; children: ReactNode };

export function DevWindow({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <ScrollBody style={styles.body}>
        <View style={layout.spread}>
          <AppText variant="heading">{title}</AppText>
          <Button variant="pill" label="Done" onPress={onClose} />
        </View>
        {children}
      </ScrollBody>
    </Modal>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: sizes.fab, backgroundColor: colors.page } });
