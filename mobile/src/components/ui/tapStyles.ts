import { StyleSheet } from 'react-native';
import { size } from '../../theme/metrics';

export const tapStyles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
