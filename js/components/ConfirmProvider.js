import {createContext, useCallback, useContext, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useLocale} from '../i18n';
import {createStyles, RADIUS, SPACING} from '../theme';
import {Button} from './Button';
import {Column} from './Stack';
import {Text} from './Text';

const ConfirmContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves to true when the user confirms.
 * @returns {(question: {title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const confirmAction = useCallback((question) => new Promise((resolve) => setRequest({...question, resolve})), []);

  function submitAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <Portal.Host>
        {children}
        {request && <ConfirmDialog {...request} onAnswer={submitAnswer} />}
      </Portal.Host>
    </ConfirmContext>
  );
}

function ConfirmDialog({title, message, confirmLabel, cancelLabel, isDestructive, onAnswer}) {
  const styles = useStyles();
  const {getText} = useLocale();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel={getText('common.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={styles.shrinkable}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="heading">{title}</Text>
            {message ? <Text color="secondaryText">{message}</Text> : null}
            <Column gap="xs" style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
              />
              <Button label={cancelLabel ?? getText('common.cancel')} variant="text" onPress={() => onAnswer(false)} />
            </Column>
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {flexShrink: 1, margin: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: colors.surface},
  shrinkable: {flexShrink: 1},
  content: {gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md},
  actions: {paddingTop: SPACING.md},
}));
