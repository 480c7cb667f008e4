/** Goes from a draft's form to the screen that shows its card: its SOP, the Library or its invite. */
export function leaveDraft(navigation, {kind, inviteToken, replacedSopId}) {
  if (replacedSopId) {
    navigation.popTo('SopDetail', {sopId: replacedSopId});
  } else if (kind === 'sop') {
    navigation.popTo('Home', {screen: 'Library'});
  } else {
    navigation.popTo('Invite', {token: inviteToken});
  }
}
