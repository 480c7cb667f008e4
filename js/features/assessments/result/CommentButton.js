import {useNavigation} from '@react-navigation/native';
import {Button} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {getManagerComment} from './stepResults';

export function CommentButton({attemptId, stepResult}) {
  const navigation = useNavigation();
  const {getText} = useLocale();
  return (
    <Button
      label={getText(
        getManagerComment(stepResult) ? 'assessments.result.editComment' : 'assessments.result.addComment',
      )}
      variant="text"
      size="compact"
      onPress={() => navigation.navigate('StepComment', {attemptId, index: stepResult.index})}
    />
  );
}
