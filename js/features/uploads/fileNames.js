export const RECORDINGS_DIRECTORY = 'recordings';

// Every file of one upload is in its own directory, so that one removal deletes them all.
export const getDirectoryName = (id) => `${RECORDINGS_DIRECTORY}/${id}`;
export const getOriginalName = (id, extension) => `${getDirectoryName(id)}/original.${extension}`;
export const getCompressedName = (id) => `${getDirectoryName(id)}/compressed.mp4`;
export const getThumbnailName = (id) => `${getDirectoryName(id)}/thumbnail.jpg`;
export const getIdentityName = (id) => `${getDirectoryName(id)}/identity.json`;
