import {Readable} from 'node:stream';
import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadObjectCommand,
  ListMultipartUploadsCommand,
  ListPartsCommand,
  paginateListObjectsV2,
} from '@aws-sdk/client-s3';
import {Upload} from '@aws-sdk/lib-storage';
import {validateKey} from './keys.js';
import {createS3Client} from './s3Client.js';

function ignoreNotFound(error) {
  if (error.$metadata?.httpStatusCode !== 404) {
    throw error;
  }
  return null;
}

/** @returns {import('./directoryStorage.js').Storage} */
export function createS3Storage({bucket, ...connectionSettings}) {
  const client = createS3Client(connectionSettings);
  const getAddress = (key) => ({Bucket: bucket, Key: validateKey(key)});

  async function deleteObjects(objects) {
    const deletion = {Objects: objects.map(({Key}) => ({Key})), Quiet: true};
    const {Errors: failures = []} = await client.send(new DeleteObjectsCommand({Bucket: bucket, Delete: deletion}));
    if (failures.length > 0) {
      const [{Key, Code}] = failures;
      throw new Error(`failed to delete ${failures.length} objects, among them "${Key}" with code ${Code}`);
    }
  }

  /** SeaweedFS does not report when a multipart upload started, but it does report the time of each part. */
  async function getFirstPartDate(uploadAddress) {
    const response = await client.send(new ListPartsCommand({...uploadAddress, MaxParts: 1})).catch(ignoreNotFound);
    return response?.Parts?.[0]?.LastModified;
  }

  return {
    async write(key, source) {
      const params = {...getAddress(key), Body: Readable.from(source, {objectMode: false})};
      // One 5 MiB part at a time bounds the memory of a write.
      await new Upload({client, params, queueSize: 1}).done();
    },

    async read(key, range) {
      const parameters = {...getAddress(key), Range: range && `bytes=${range.start}-${range.end}`};
      return (await client.send(new GetObjectCommand(parameters))).Body;
    },

    async getSize(key) {
      const object = await client.send(new HeadObjectCommand(getAddress(key))).catch(ignoreNotFound);
      return object?.ContentLength ?? null;
    },

    async delete(key) {
      await client.send(new DeleteObjectCommand(getAddress(key)));
    },

    async deletePrefix(prefix) {
      const pages = paginateListObjectsV2({client}, {Bucket: bucket, Prefix: `${validateKey(prefix)}/`});
      for await (const {Contents: objects = []} of pages) {
        if (objects.length > 0) {
          await deleteObjects(objects);
        }
      }
    },

    // Reads one page of 1,000 multipart uploads; the sweeper's next call gets the rest.
    async deleteIncompleteWrites(cutoffDate) {
      const {Uploads: uploads = []} = await client.send(new ListMultipartUploadsCommand({Bucket: bucket}));
      for (const {Key, UploadId, Initiated} of uploads) {
        const uploadAddress = {Bucket: bucket, Key, UploadId};
        const startDate = Initiated ?? (await getFirstPartDate(uploadAddress));
        if (startDate && startDate < cutoffDate) {
          await client.send(new AbortMultipartUploadCommand(uploadAddress)).catch(ignoreNotFound);
        }
      }
    },
  };
}
