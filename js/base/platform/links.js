/** Incoming and outgoing URLs on React Native's Linking. */
export function createLinks({Linking}) {
  return {
    getInitialUrl: () => Linking.getInitialURL(),

    openUrl: (url) => Linking.openURL(url),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
