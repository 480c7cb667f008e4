import {createHash} from 'node:crypto';
import {
  DeleteObjectCommand,
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
} from '@aws-sdk/client-s3';
import {isStorageOutage} from './errors.js';
import {isValidKey, validateKey} from './keys.js';
import {createS3Client} from './s3Client.js';
import {withSpoolFile} from './spoolFile.js';

const MAX_PUT_ATTEMPTS = 3;

function ignoreNotFound(error) {
  if (error.$metadata?.httpStatusCode !== 404) {
    throw error;
  }
  return null;
}

/** The SDK sends only a CRC32 with a bulk deletion, and some stores refuse that request without `Content-MD5`. */
function addContentMd5(next) {
  return (context) => {
    context.request.headers['content-md5'] = createHash('md5').update(context.request.body).digest('base64');
    return next(context);
  };
}

/** @returns {import('./directoryStorage.js').Storage} */
export function createS3Storage({bucket, ...connectionSettings}) {
  const client = createS3Client(connectionSettings);
  const getAddress = (key) => ({Bucket: bucket, Key: validateKey(key)});
  const listPages = (prefix) => paginateListObjectsV2({client}, {Bucket: bucket, Prefix: `${validateKey(prefix)}/`});

  async function deleteObjects(objects) {
    const deletion = {Objects: objects.map(({Key}) => ({Key})), Quiet: true};
    const command = new DeleteObjectsCommand({Bucket: bucket, Delete: deletion});
    command.middlewareStack.add(addContentMd5, {step: 'build'});
    const {Errors: failures = []} = await client.send(command);
    if (failures.length > 0) {
      const [{Key, Code}] = failures;
      throw new Error(`failed to delete ${failures.length} objects, among them "${Key}" with code ${Code}`);
    }
  }

  /** The SDK retries every request except one whose body is a stream. */
  async function putObject(address, spoolFile, attemptNumber = 1) {
    const content = {Body: spoolFile.createReadStream(), ContentLength: spoolFile.sizeBytes};
    try {
      await client.send(new PutObjectCommand({...address, ...content}));
    } catch (error) {
      // The SDK's retry logic is also what marks a network error as its own.
      error.$metadata ??= {};
      if (!isStorageOutage(error) || attemptNumber === MAX_PUT_ATTEMPTS) {
        throw error;
      }
      await putObject(address, spoolFile, attemptNumber + 1);
    }
  }

  return {
    // A PUT needs its length first. A multipart upload does not, but would hold 5 MiB in memory for each write.
    async write(key, source) {
      const address = getAddress(key);
      await withSpoolFile(source, (spoolFile) => putObject(address, spoolFile));
    },

    async read(key, range) {
      const parameters = {...getAddress(key), Range: range && `bytes=${range.start}-${range.end}`};
      return (await client.send(new GetObjectCommand(parameters))).Body;
    },

    async getSize(key) {
      const object = await client.send(new HeadObjectCommand(getAddress(key))).catch(ignoreNotFound);
      return object?.ContentLength ?? null;
    },

    async *list(prefix) {
      for await (const {Contents: objects = []} of listPages(prefix)) {
        yield* objects.filter(({Key}) => isValidKey(Key)).map(({Key, Size}) => ({key: Key, sizeBytes: Size}));
      }
    },

    async delete(key) {
      await client.send(new DeleteObjectCommand(getAddress(key)));
    },

    async deletePrefix(prefix) {
      for await (const {Contents: objects = []} of listPages(prefix)) {
        if (objects.length > 0) {
          await deleteObjects(objects);
        }
      }
    },

    // The store keeps nothing of an interrupted PUT.
    async deleteIncompleteWrites() {},
  };
}
