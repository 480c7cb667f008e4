import {View} from 'react-native';
import {createStyles, RADIUS, SHADOWS, SPACING} from '../theme';
import {Touchable} from './Touchable';

/** A white card; a button when it has `onPress`. Without padding it holds rows that reach its edges. */
export function Card({hasPadding = true, style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, hasPadding && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: SHADOWS.card},
  padded: {padding: SPACING.lg},
}));
