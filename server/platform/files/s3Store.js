import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

const MAX_PUT_ATTEMPTS = 3;
const RETRY_DELAY_MS = 100;
// Without a logger the SDK warns on the console, outside the JSON log. Its errors reach the caller in any case.
const SILENT_LOGGER = { debug() {}, info() {}, warn() {}, error() {} };

/** Keeps files in a bucket. The SDK finds the credentials, usually in AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY. */
export function s3Store({ bucket, endpoint, region }) {
  const client = new S3Client({
    region,
    endpoint,
    logger: SILENT_LOGGER,
    forcePathStyle: Boolean(endpoint),
    // Many compatible stores do not know the trailing checksums that the SDK would add to a stream.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: 500 },
      httpsAgent: { maxSockets: 500 },
    },
  });
  const objectOf = (key) => ({ Bucket: bucket, Key: `files/${key}` });

  async function putObject(key, source) {
    const { size } = await stat(source);
    const body = createReadStream(source);
    await client
      .send(new PutObjectCommand({ ...objectOf(key), Body: body, ContentLength: size }))
      .finally(() => body.destroy());
  }

  return {
    // The SDK does not retry a request whose body is a stream, and a buffer would hold each upload in memory.
    async put(key, source) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await putObject(key, source);
        } catch (error) {
          if (attempt === MAX_PUT_ATTEMPTS || error.$metadata?.httpStatusCode < 500) throw error;
          await sleep(attempt * RETRY_DELAY_MS);
        }
      }
    },

    async get(key) {
      try {
        return (await client.send(new GetObjectCommand(objectOf(key)))).Body;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async remove(key) {
      await client.send(new DeleteObjectCommand(objectOf(key)));
    },
  };
}
