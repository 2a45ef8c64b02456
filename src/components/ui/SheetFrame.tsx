import { useEffect, useState, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../context/WordsContext';
import { colors, layout, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { glideHome } from './glide';
import { IconButton } from './IconButton';

type Props = { title: string; onDismiss: () => void; children: ReactNode };

const RISE = 64;

export function SheetFrame({ title, onDismiss, children }: Props): ReactNode {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => glideHome(translateY), [translateY]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <View style={[layout.row, styles.head]}>
            <AppText variant="title" role="heading" aria-level={2} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  head: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.xs },
});
