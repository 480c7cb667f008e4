/** Incoming URLs on React Native's Linking. */
export function createLinks({Linking}) {
  return {
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
