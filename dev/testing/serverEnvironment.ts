/** Valid production settings. The `.example` hosts do not exist. */
export const VALID_SERVER_ENVIRONMENT = {
  REGION: 'europe-west1',
  SERVICE_DOMAIN: 'waxwing.example',
  MAIL_HOST: 'mx.waxwing.example',
  S3_BUCKET_URL: 'https://s3.waxwing.example/blobs',
  S3_REGION: 'eu-central-1',
  APNS_TOPIC: 'app.waxwing.mobile',
  INBOUND_MAIL_SECRET: 'a-test-secret-of-at-least-32-characters',
  SMTP_RELAY_URL: 'smtps://waxwing:relay-password@relay.waxwing.example:465',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  PUSH_GATEWAY_URL: 'https://waxwing:push-password@push.waxwing.example',
};
