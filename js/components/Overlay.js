import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useId, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useLocale} from '../i18n';
import {usePlatform} from '../platform/PlatformContext';
import {Text} from './Text';

const OverlayIdsContext = createContext(null);

/** Hosts the sheets and dialogs. Paper's Modal alone leaves the screen behind it within a screen reader's reach. */
export function OverlayHost({children}) {
  const [overlayIds, setOverlayIds] = useState([]);
  const isCovered = overlayIds.length > 0;
  return (
    <OverlayIdsContext value={setOverlayIds}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayIdsContext>
  );
}

/**
 * A modal layer, open while it is mounted. `maxHeight` is in points: on iOS, Paper puts the content in an inner view
 * that ignores `flexShrink`, so long content would leave the screen instead of scrolling.
 */
export function Overlay({onDismiss, maxHeight, style, contentStyle, children}) {
  const {getText} = useLocale();
  const id = useId();
  const setOverlayIds = useContext(OverlayIdsContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  // A portal stays above the screen that an incoming link opens.
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={getText('common.dismiss')}
        style={style}
        contentContainerStyle={[contentStyle, {maxHeight}]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

/** The heading of an overlay. It takes the screen reader's focus once it is on the screen. */
export function OverlayTitle(textProps) {
  const {screenReader} = usePlatform();
  const titleRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    if (isLaidOut) {
      screenReader.moveFocus(titleRef.current);
    }
  }, [screenReader, isLaidOut]);

  return <Text ref={titleRef} variant="heading" onLayout={() => setIsLaidOut(true)} {...textProps} />;
}

const styles = StyleSheet.create({screens: {flex: 1}});
