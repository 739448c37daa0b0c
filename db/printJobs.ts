import { and, between, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';

import {
  FINISHED_STATUSES,
  getJobChanges,
  isFinished,
  type JobEvent,
  MAX_HISTORY_JOB_COUNT,
} from '@/printer/queueRules';
import type { MonoBitmap } from '@/types/bitmap';
import type { PrintJob, PrintJobRequest } from '@/types/printJob';
import { BYTES_PER_ROW, MAX_JOB_ROW_COUNT, STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

import type { Transaction } from './database';
import { printJobBitmaps, printJobs } from './schema';

/** An identical request within this interval is a double tap. */
const DUPLICATE_INTERVAL_MS = 1000;

export function listPrintJobs(transaction: Transaction): Promise<PrintJob[]> {
  return transaction.select().from(printJobs).orderBy(printJobs.id);
}

/** Reads the first `maxRowCount` rows of a job's bitmap. */
export async function readJobBitmap(
  transaction: Transaction,
  jobId: number,
  maxRowCount = MAX_JOB_ROW_COUNT,
): Promise<MonoBitmap> {
  const byteCount = maxRowCount * BYTES_PER_ROW;
  const rows = await transaction
    .select({ bytes: sql<Uint8Array>`substr(${printJobBitmaps.bytes}, 1, ${byteCount})` })
    .from(printJobBitmaps)
    .where(eq(printJobBitmaps.jobId, jobId));
  if (rows.length === 0) throw new Error(`Print job ${jobId} does not exist.`);
  return { rowCount: rows[0].bytes.length / BYTES_PER_ROW, bytes: rows[0].bytes };
}

async function isDuplicateRequest(transaction: Transaction, request: PrintJobRequest) {
  const nowMs = Date.now();
  const [{ rowCount, bytes }] = request.bitmaps;
  const candidates = await transaction
    .select({ id: printJobs.id })
    .from(printJobs)
    .where(
      and(
        between(printJobs.createdAt, nowMs - DUPLICATE_INTERVAL_MS, nowMs),
        eq(printJobs.title, request.title),
        eq(printJobs.heightPx, rowCount),
        notInArray(printJobs.status, FINISHED_STATUSES),
      ),
    );
  for (const { id } of candidates) {
    const storedBitmap = await readJobBitmap(transaction, id);
    if (storedBitmap.bytes.every((value, index) => value === bytes[index])) return true;
  }
  return false;
}

/** Stores one queued job for each bitmap of `request`, or none if it repeats the last request. */
export async function insertPrintJobs(
  transaction: Transaction,
  request: PrintJobRequest,
): Promise<PrintJob[]> {
  if (await isDuplicateRequest(transaction, request)) return [];
  const { bitmaps, ...fields } = request;
  const createdAt = Date.now();
  const jobs: PrintJob[] = [];
  for (const [partIndex, { rowCount, bytes }] of bitmaps.entries()) {
    const [job] = await transaction
      .insert(printJobs)
      .values({
        ...fields,
        partIndex,
        partCount: bitmaps.length,
        widthPx: STRIP_WIDTH_DOTS,
        heightPx: rowCount,
        createdAt,
        updatedAt: createdAt,
      })
      .returning();
    // `bytes` can be a view of a longer strip, so the copy keeps the rest out of the driver.
    await transaction.insert(printJobBitmaps).values({ jobId: job.id, bytes: bytes.slice() });
    jobs.push(job);
  }
  return jobs;
}

export async function deletePrintJob(transaction: Transaction, jobId: number): Promise<void> {
  await transaction.delete(printJobs).where(eq(printJobs.id, jobId));
}

async function pruneHistory(transaction: Transaction): Promise<number[]> {
  const isJobFinished = inArray(printJobs.status, FINISHED_STATUSES);
  const retainedIds = transaction
    .select({ id: printJobs.id })
    .from(printJobs)
    .where(isJobFinished)
    .orderBy(desc(printJobs.updatedAt), desc(printJobs.id))
    .limit(MAX_HISTORY_JOB_COUNT);
  const prunedJobs = await transaction
    .delete(printJobs)
    .where(and(isJobFinished, notInArray(printJobs.id, retainedIds)))
    .returning({ id: printJobs.id });
  return prunedJobs.map(({ id }) => id);
}

/** Applies `event` to each of `jobIds` that exists, and prunes the history if one finishes. */
export async function applyJobEvent(transaction: Transaction, jobIds: number[], event: JobEvent) {
  const jobs: PrintJob[] = [];
  for (const job of await transaction
    .select()
    .from(printJobs)
    .where(inArray(printJobs.id, jobIds))) {
    const changes = { ...getJobChanges(job, event), updatedAt: Date.now() };
    await transaction.update(printJobs).set(changes).where(eq(printJobs.id, job.id));
    jobs.push({ ...job, ...changes });
  }
  return { jobs, prunedIds: jobs.some(isFinished) ? await pruneHistory(transaction) : [] };
}
