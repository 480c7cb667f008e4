const SOURCES = {
  generated: {key: 'sops.history.generated', keyWithAuthor: 'sops.history.generated', icon: 'creation'},
  edited: {key: 'sops.history.edited', keyWithAuthor: 'sops.history.editedBy', icon: 'pencil-outline'},
  restored: {key: 'sops.history.restored', keyWithAuthor: 'sops.history.restoredBy', icon: 'backup-restore'},
  outlined: {key: 'sops.history.outlined', keyWithAuthor: 'sops.history.outlinedBy', icon: 'content-paste'},
  replaced: {key: 'sops.history.replaced', keyWithAuthor: 'sops.history.replacedBy', icon: 'video-switch-outline'},
};

/** Returns the `{label, icon}` that say how a revision was made, and by whom. */
export function describeSource({source, restoredFrom, authorName}, getText) {
  const {key, keyWithAuthor, icon} = SOURCES[source];
  return {label: getText(authorName ? keyWithAuthor : key, {number: restoredFrom, name: authorName}), icon};
}
