const CONVERTING_STATUS = 409;

/** Whether the server is still converting the video at the signed `url`. False when it cannot be reached. */
export async function fetchIsConverting(api, url) {
  try {
    await api.head(url, {headers: {Authorization: false}});
    return false;
  } catch (error) {
    return error.status === CONVERTING_STATUS;
  }
}
