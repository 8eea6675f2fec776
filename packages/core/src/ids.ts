import { z } from 'zod';

/** Safe as one segment of a Firestore path, a storage key or a URL. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
