/** The system share sheet on react-native-share. Both functions also resolve when the user dismisses it. */
export function createShare({Share}) {
  return {
    async shareLink({url, title}) {
      await Share.open({url, title, subject: title, failOnCancel: false});
    },

    async shareFile({uri, mimeType, title}) {
      await Share.open({url: uri, type: mimeType, title, subject: title, failOnCancel: false});
    },
  };
}
