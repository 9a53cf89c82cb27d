import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { PAGE_SIZE } from '../../common/limits.js';
import { queryRecords } from './records.js';
import { idSchema } from './schemas.js';

export const cursorSchema = z
  .strictObject({ timestamp: z.int().min(0).max(1e14), id: idSchema })
  .nullish();

/** Returns one page. The id breaks ties, so equal timestamps neither repeat nor skip. */
export async function queryPage(
  query,
  { cursor, field = 'createdAt', direction = 'desc', pageSize = PAGE_SIZE },
) {
  const orderedQuery = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor
    ? orderedQuery.startAfter(new Date(cursor.timestamp), cursor.id)
    : orderedQuery;
  const records = await queryRecords(pageQuery.limit(pageSize));
  const lastRecord = records.at(-1);
  const nextCursor =
    records.length === pageSize ? { timestamp: lastRecord[field], id: lastRecord.id } : null;
  return { records, nextCursor };
}
