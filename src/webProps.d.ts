import 'react-native';

// What react-native-web adds for keyboards and pointers. A phone ignores these.
declare module 'react-native' {
  interface ViewProps {
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
    'aria-level'?: number;
  }
  interface TextProps {
    'aria-level'?: number;
  }
  interface ViewStyle {
    touchAction?: 'pan-y';
  }
}
