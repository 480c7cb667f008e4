import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectUserId} from '../api/sessionSlice';
import {useLocale} from '../i18n';
import {createStyles, RADIUS, SPACING} from '../theme';
import {Button} from './Button';
import {Overlay, OverlayHost, OverlayTitle} from './Overlay';
import {Column} from './Stack';
import {Text} from './Text';

const ConfirmContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves to true when the user confirms.
 * @returns {(question: {title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   isDestructive?: boolean, destructiveAlternative?: {label: string, onPress: Function}}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const confirmAction = useCallback((question) => new Promise((resolve) => setRequest({...question, resolve})), []);
  const userId = useSelector(selectUserId);

  // A change of session closes the screen that asked.
  useEffect(() => () => setRequest(null), [userId]);

  function submitAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirmAction}>
      <OverlayHost>
        {children}
        {request && <ConfirmDialog {...request} onAnswer={submitAnswer} />}
      </OverlayHost>
    </ConfirmContext>
  );
}

function ConfirmDialog({title, message, confirmLabel, cancelLabel, isDestructive, destructiveAlternative, onAnswer}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {height} = useSafeAreaFrame();
  const {top, bottom} = useSafeAreaInsets();

  function chooseAlternative() {
    onAnswer(false);
    destructiveAlternative.onPress();
  }

  return (
    <Overlay
      onDismiss={() => onAnswer(false)}
      maxHeight={height - top - bottom - 2 * SPACING.xl}
      contentStyle={styles.dialog}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.shrinkable}>
        <ScrollView contentContainerStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          <Column gap="xs" style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {destructiveAlternative && (
              <Button label={destructiveAlternative.label} variant="dangerText" onPress={chooseAlternative} />
            )}
            <Button label={cancelLabel ?? getText('common.cancel')} variant="text" onPress={() => onAnswer(false)} />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {margin: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: colors.surface},
  shrinkable: {flexShrink: 1},
  content: {gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md},
  actions: {paddingTop: SPACING.md},
}));
