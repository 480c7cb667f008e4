import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useLocale} from '../i18n';
import {usePlatform} from '../platform/PlatformContext';
import {Text} from './Text';

const OverlayCountContext = createContext(null);

/** Hosts the sheets and dialogs. Paper's Modal alone leaves the screen behind it within a screen reader's reach. */
export function OverlayHost({children}) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={setOverlayCount}>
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
    </OverlayCountContext>
  );
}

/**
 * A modal layer, open while it is mounted. `maxHeight` is in points: on iOS, Paper puts the content in an inner view
 * that ignores `flexShrink`, so long content would leave the screen instead of scrolling.
 */
export function Overlay({onDismiss, maxHeight, style, contentStyle, children}) {
  const {getText} = useLocale();
  const setOverlayCount = useContext(OverlayCountContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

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
