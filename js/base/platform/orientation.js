/**
 * The app is in portrait unless a screen has allowed rotation. `library` is expo-screen-orientation, whose DEFAULT lock
 * follows the sensor and respects the phone's rotation lock.
 */
export function createOrientation({library: {lockAsync, OrientationLock}}) {
  const holderIds = new Set();
  const applyLock = () => lockAsync(holderIds.size > 0 ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
  return {
    allowRotation(holderId) {
      holderIds.add(holderId);
      return applyLock();
    },
    disallowRotation(holderId) {
      holderIds.delete(holderId);
      return applyLock();
    },
  };
}
