import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Column, Text, Touchable} from '../../base/components';
import {useLocale} from '../../base/i18n';
import {SPACING} from '../../base/theme';
import {Avatar, getInitials} from './Avatar';

/** Returns what tells two people of the same name apart, or an empty string. */
export function describeTrainee({externalId, email, groups}) {
  return [externalId ?? email, ...groups].filter(Boolean).join(' · ');
}

export function describeProgress({assignedCount, qualifiedCount}, getText) {
  return assignedCount === 0
    ? getText('trainees.nothingAssigned')
    : getText('trainees.qualifiedOn', {qualifiedCount, assignedCount});
}

/** A person with their progress. It opens their page. */
export function TraineeRow({trainee}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  const description = describeTrainee(trainee);
  return (
    <Touchable onPress={() => navigation.navigate('Trainee', {traineeId: trainee.id})} style={styles.row}>
      <Avatar text={getInitials(trainee.name)} />
      <Column isFlexible>
        <Text variant="title" numberOfLines={2}>
          {trainee.name}
        </Text>
        {description !== '' && (
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {description}
          </Text>
        )}
        <Text variant="small" color="secondaryText">
          {describeProgress(trainee, getText)}
          {trainee.overdueCount > 0 && (
            <>
              {' · '}
              <Text variant="label" color="error">
                {getText('trainees.overdueCount', {count: trainee.overdueCount})}
              </Text>
            </>
          )}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
