import {View} from 'react-native';
import {createStyles, RADIUS} from '../../base/theme';

/** The row at `index` of `count`. Without a gap, the rows of a virtualized list form one card with dividers. */
export function CardRow({index, count, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {backgroundColor: colors.surface},
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  divider: {height: 1, marginHorizontal: 14, backgroundColor: colors.outline},
}));
