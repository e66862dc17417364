import { z } from 'zod';

const MOST_PAYLOAD_BYTES = 4096;
const RESERVED_KEY = /^(from$|message_type$|google|gcm)/;

const words = { title: z.string().optional(), body: z.string().optional() };

const android = z.strictObject({
  priority: z.enum(['normal', 'high', 'NORMAL', 'HIGH']).optional(),
  notification: z.strictObject({ ...words, tag: z.string().optional(), channel_id: z.string().optional() }).optional(),
});
const apns = z.strictObject({
  headers: z
    .strictObject({
      'apns-push-type': z.enum(['alert', 'background']).optional(),
      'apns-priority': z.enum(['1', '5', '10']).optional(),
      'apns-collapse-id': z.string().max(64).optional(),
    })
    .optional(),
  payload: z.looseObject({ aps: z.looseObject({}) }).optional(),
});

/** A part of FCM's `Message`. As FCM does, it refuses a field that it does not know. */
export const messageSchema = z
  .strictObject({
    token: z.string().min(1),
    notification: z.strictObject(words).optional(),
    data: z
      .record(
        z.string().refine((key) => !RESERVED_KEY.test(key)),
        z.string(),
      )
      .optional(),
    android: android.optional(),
    apns: apns.optional(),
  })
  .refine(({ notification, data }) => Buffer.byteLength(JSON.stringify({ notification, data })) <= MOST_PAYLOAD_BYTES);
