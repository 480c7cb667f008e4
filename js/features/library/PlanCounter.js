import {View} from 'react-native';
import {useUser} from '../../base/api/useUser';
import {Text} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {createStyles, RADIUS, SPACING} from '../../base/theme';
import {useUsedSopCount} from '../uploads/useUploads';

export function PlanCounter() {
  const styles = useStyles();
  const {getText} = useLocale();
  const sopLimit = useUser()?.sopLimit;
  const count = useUsedSopCount();
  return (
    <View style={styles.counter}>
      <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.5}>
        {sopLimit ? getText('library.freeCount', {count, limit: sopLimit}) : getText('library.proCount', {count})}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerControl,
  },
}));
