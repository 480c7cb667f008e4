const SOURCES = {
  generated: {key: 'sops.history.generated', icon: 'creation'},
  edited: {key: 'sops.history.edited', icon: 'pencil-outline'},
  restored: {key: 'sops.history.restored', icon: 'backup-restore'},
};

/** Returns the `{label, icon}` that say how a revision was made. */
export function describeSource({source, restoredFrom}, getText) {
  const {key, icon} = SOURCES[source];
  return {label: getText(key, {number: restoredFrom}), icon};
}
