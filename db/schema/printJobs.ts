import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Density, SourceType } from '@/types/print';
import type { PrintJobError, PrintJobStatus } from '@/types/printJob';

/** Drizzle's own `blob` column needs `Buffer`, which Hermes lacks. */
const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const printJobs = sqliteTable('print_jobs', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  title: text('title').notNull(),
  sourceType: text('source_type').$type<SourceType>().notNull(),
  partIndex: integer('part_index').notNull(),
  partCount: integer('part_count').notNull(),
  widthPx: integer('width_px').notNull(),
  heightPx: integer('height_px').notNull(),
  density: integer('density').$type<Density>().notNull(),
  copyCount: integer('copy_count').notNull(),
  completedCopyCount: integer('completed_copy_count').notNull().default(0),
  disconnectCount: integer('disconnect_count').notNull().default(0),
  status: text('status').$type<PrintJobStatus>().notNull().default('queued'),
  error: text('error').$type<PrintJobError>(),
  isConfirmed: integer('is_confirmed', { mode: 'boolean' }).notNull().default(false),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** Separate from `print_jobs`, so that a status update does not rewrite up to 768 kB. */
export const printJobBitmaps = sqliteTable('print_job_bitmaps', {
  jobId: integer('job_id')
    .primaryKey()
    .references(() => printJobs.id, { onDelete: 'cascade' }),
  bytes: byteArray('bytes').notNull(),
});
