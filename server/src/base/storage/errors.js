const FILE_SYSTEM_FULL_CODES = ['ENOSPC', 'EDQUOT'];
// S3 itself has no such error. These are the names that Ceph and MinIO use.
const S3_FULL_ERROR_NAMES = ['QuotaExceeded', 'XMinioAdminBucketQuotaExceeded', 'XMinioStorageFull'];
const INSUFFICIENT_STORAGE_STATUS = 507;

export function isStorageFull(error) {
  return (
    FILE_SYSTEM_FULL_CODES.includes(error.code) ||
    S3_FULL_ERROR_NAMES.includes(error.name) ||
    error.$metadata?.httpStatusCode === INSUFFICIENT_STORAGE_STATUS
  );
}

/** Whether an S3 request got no response or a server error, after the SDK's own retries. */
export function isStorageOutage({$metadata: metadata}) {
  return metadata !== undefined && (metadata.httpStatusCode === undefined || metadata.httpStatusCode >= 500);
}
