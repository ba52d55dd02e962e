import 'react-native';

// Props that react-native-web understands and a phone ignores.
declare module 'react-native' {
  interface AccessibilityProps {
    'aria-level'?: number;
    'aria-pressed'?: boolean;
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
  interface ViewProps {
    inert?: boolean;
  }
}
