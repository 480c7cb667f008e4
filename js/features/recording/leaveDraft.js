/** Goes from a draft's form to the screen that shows its card: the Library for an SOP, the invite for an attempt. */
export function leaveDraft(navigation, {kind, inviteToken}) {
  if (kind === 'sop') {
    navigation.popTo('Home', {screen: 'Library'});
  } else {
    navigation.popTo('Invite', {token: inviteToken});
  }
}
