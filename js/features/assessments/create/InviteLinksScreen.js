import {Button, Card, Column, IconButton, Row, Screen, showToast, Text, TitleBar} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {usePlatform} from '../../../base/platform/PlatformContext';
import {createStyles, SPACING} from '../../../base/theme';

/** The links of several new assessments, to hand out one by one or as a list. */
export function InviteLinksScreen({
  navigation,
  route: {
    params: {assessments},
  },
}) {
  const styles = useStyles();
  const {getText, getErrorText} = useLocale();
  const {clipboard, share} = usePlatform();

  async function copyText(text) {
    await clipboard.setString(text);
    showToast(getText('assessments.links.copied'));
  }

  function sendLink({inviteUrl, sopTitle}) {
    share.shareLink({url: inviteUrl, title: sopTitle}).catch((error) => showToast(getErrorText(error), 'error'));
  }

  const listText = assessments.map(({traineeName, inviteUrl}) => `${traineeName}: ${inviteUrl}`).join('\n');
  const footer = (
    <Row>
      <Button
        label={getText('assessments.links.copyAll')}
        variant="outline"
        onPress={() => copyText(listText)}
        style={styles.flexible}
      />
      <Button
        label={getText('common.done')}
        onPress={() => navigation.popTo('Home', {screen: 'Assessments'})}
        style={styles.flexible}
      />
    </Row>
  );
  return (
    <Screen
      header={<TitleBar isModal title={getText('assessments.links.title', {count: assessments.length})} />}
      footer={footer}
    >
      <Column gap="xs">
        <Text variant="heading">{assessments[0].sopTitle}</Text>
        <Text color="secondaryText">{getText('assessments.links.message')}</Text>
      </Column>
      <Card hasPadding={false}>
        {assessments.map((assessment, index) => (
          <Row key={assessment.id} gap="xs" style={[styles.row, index > 0 && styles.divided]}>
            <Text variant="title" numberOfLines={2} style={styles.flexible}>
              {assessment.traineeName}
            </Text>
            <IconButton
              icon="content-copy"
              color="primary"
              label={getText('assessments.links.copyFor', {name: assessment.traineeName})}
              onPress={() => copyText(assessment.inviteUrl)}
            />
            <IconButton
              icon="share-variant-outline"
              color="primary"
              label={getText('assessments.links.sendFor', {name: assessment.traineeName})}
              onPress={() => sendLink(assessment)}
            />
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  flexible: {flex: 1},
  row: {marginLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs},
  divided: {borderTopWidth: 1, borderTopColor: colors.outline},
}));
