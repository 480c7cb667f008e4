export default {
  en: {
    kind: 'Standard operating procedure',
    steps: 'Steps',
    scan: 'Scan for the video and the latest revision',
    footer: 'Exported from Stepwright on {date}. A printed copy may be out of date.',
    preparing: 'Preparing the PDF…',
    failed: 'Couldn’t create the PDF. Check your connection and try again.',
  },
  fr: {
    kind: 'Procédure opératoire standard',
    steps: 'Étapes',
    scan: 'Scannez pour la vidéo et la dernière version',
    footer: 'Exportée depuis Stepwright le {date}. Une copie imprimée peut être périmée.',
    preparing: 'Préparation du PDF…',
    failed: 'Impossible de créer le PDF. Vérifiez votre connexion et réessayez.',
  },
  es: {
    kind: 'Procedimiento operativo estándar',
    steps: 'Pasos',
    scan: 'Escanea para ver el video y la última versión',
    footer: 'Exportado desde Stepwright el {date}. Una copia impresa puede estar desactualizada.',
    preparing: 'Preparando el PDF…',
    failed: 'No se pudo crear el PDF. Revisa tu conexión e inténtalo de nuevo.',
  },
};
