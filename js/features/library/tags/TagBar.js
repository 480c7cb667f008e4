import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {deleteTag} from '../../../base/api/tags';
import {Column, IconButton, MenuSheet, Row, showToast, Text, useConfirm} from '../../../base/components';
import {useLocale} from '../../../base/i18n';
import {useServices} from '../../../base/ServicesContext';
import {createStyles, SPACING} from '../../../base/theme';
import {describeTag} from '../../sops/tags/useTags';
import {TagShareSheet} from './TagShareSheet';

/** Names the tag that filters the Library, and offers its actions. */
export function TagBar({tag, onClear}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {getText, getErrorText} = useLocale();
  const {api, queryClient} = useServices();
  const confirmAction = useConfirm();
  const [sheetName, setSheetName] = useState(null);
  const getSheetProps = (name) => ({isVisible: sheetName === name, onClose: () => setSheetName(null)});
  const deletion = useMutation({
    mutationFn: () => deleteTag(api, tag.id),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => showToast(getErrorText(error), 'error'),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: getText('tags.deleteTitle', {name: tag.name}),
      message: getText(tag.shareUrl ? 'tags.deleteSharedMessage' : 'tags.deleteMessage'),
      confirmLabel: getText('tags.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const menuItems = [
    {label: getText('tags.rename'), icon: 'pencil-outline', onPress: () => navigation.navigate('TagName', {tag})},
    {label: getText('tags.delete'), icon: 'delete-outline', isDestructive: true, onPress: confirmDeletion},
  ];
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="close" color="info" label={getText('tags.clearFilter')} onPress={onClear} />
      <Column isFlexible>
        <Text variant="title" numberOfLines={1}>
          {tag.name}
        </Text>
        <Text variant="caption" color="info">
          {describeTag(tag, getText)}
        </Text>
      </Column>
      <IconButton icon="qrcode" color="info" label={getText('tags.share')} onPress={() => setSheetName('share')} />
      <IconButton icon="dots-vertical" color="info" label={getText('tags.menu')} onPress={() => setSheetName('menu')} />
      <TagShareSheet tag={tag} {...getSheetProps('share')} />
      <MenuSheet title={tag.name} items={menuItems} {...getSheetProps('menu')} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {padding: SPACING.xs, backgroundColor: colors.infoContainer},
}));
