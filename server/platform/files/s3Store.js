import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

/** Keeps files in a bucket. The SDK finds the credentials, usually in AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY. */
export function s3Store({ bucket, endpoint, region }) {
  const client = new S3Client({
    region,
    endpoint,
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

  return {
    async put(key, source) {
      const { size } = await stat(source);
      const body = createReadStream(source);
      await client
        .send(new PutObjectCommand({ ...objectOf(key), Body: body, ContentLength: size }))
        .finally(() => body.destroy());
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
